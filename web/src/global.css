body {
  background: var(--color-page);
  font-size: var(--mantine-font-size-sm);
  line-height: var(--mantine-line-height-sm);
}

.mantine-InputWrapper-label {
  margin-bottom: 4px;
  font-weight: 600;
  color: var(--color-text-secondary);
}

.mantine-InputWrapper-error,
.mantine-InputWrapper-description {
  margin-top: 4px;
  font-size: var(--mantine-font-size-xs);
}

/* Red means an error, so a focused input takes the text colour. */
.mantine-Input-wrapper:not([data-error]) {
  --input-bd-focus: var(--color-text) !important;
}

.mantine-Modal-title {
  font-size: var(--mantine-font-size-xl);
  font-weight: 700;
  line-height: var(--mantine-line-height-xl);
}

/* Mantine's grey has a contrast of 3.3 on a toast. */
.mantine-Notification-root .mantine-Notification-description[data-with-title] {
  color: var(--color-text-secondary);
}

/* A focused field is scrolled clear of a dialog's sticky header and actions. */
.mantine-Modal-content {
  scroll-padding-block: 80px;
}

/* Mantine derives these from the spacing scale, whose smallest steps are finer here. */
.mantine-Menu-dropdown :is(.mantine-Menu-item, .mantine-Menu-label) {
  padding: 8px 12px;
}

.mantine-Menu-dropdown .mantine-Menu-itemSection[data-position='left'] {
  margin-inline-end: 10px;
}

/* As high as the inputs beside it. */
.mantine-SegmentedControl-root {
  --sc-padding: 5px 10px !important;
}

.mantine-SegmentedControl-label {
  line-height: 18px;
}
