.scroller {
  flex: 1;
  min-height: 0;
  overflow: auto;
  outline-offset: -2px;
  scroll-padding: var(--axis-height) 0 0 var(--label-width);
  scrollbar-width: thin;
  isolation: isolate;
}

.content {
  position: relative;
  min-height: 100%;
  user-select: none;
}

.axis {
  position: sticky;
  top: 0;
  z-index: 5;
  display: flex;
  height: var(--axis-height);
  border-bottom: 1px solid var(--color-border);
  background: color-mix(in srgb, var(--color-fill) 50%, var(--color-card));
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  font-variant-numeric: tabular-nums;
}

.label {
  position: sticky;
  left: 0;
  z-index: 4;
  display: flex;
  flex: none;
  align-items: center;
  gap: 8px;
  width: var(--label-width);
  padding: 0 8px 0 16px;
  border-right: 1px solid var(--color-border);
  background: var(--color-card);
}

.label > div {
  min-width: 0;
}

.axis .label {
  background: inherit;
  font-weight: 600;
}

.hours {
  position: relative;
  display: flex;
}

.hour {
  width: var(--hour-width);
  padding-left: 6px;
  border-right: 1px solid var(--color-border);
  line-height: var(--axis-height);
}

.nowLabel {
  position: absolute;
  top: 8px;
  padding: 2px 6px;
  border-radius: 6px;
  background: var(--color-primary);
  color: var(--color-on-solid);
  font-weight: 600;
  transform: translateX(-50%);
}

.nowLine {
  position: absolute;
  inset-block: 0;
  width: 2px;
  margin-left: -1px;
  background: var(--color-primary);
}

.row {
  position: absolute;
  display: flex;
  width: 100%;
  height: var(--row-height);
  border-bottom: 1px solid var(--color-border);
}

.row[data-targeted] .label {
  background: var(--color-fill);
  box-shadow: inset 3px 0 var(--color-text);
}

.lane {
  position: relative;
  flex: 1;
  background: linear-gradient(
      to left,
      color-mix(in srgb, var(--color-border) 60%, transparent) 1px,
      transparent 0
    )
    0 0 / var(--hour-width);
}

.row[data-targeted] .lane {
  background-color: color-mix(in srgb, var(--color-text) 5%, transparent);
}
