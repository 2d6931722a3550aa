.tabs {
  --tabs-color: var(--color-primary);
  --tab-border-color: var(--color-input-border);
  --tab-hover-color: var(--color-fill-pressed);

  display: contents;
}

.tabBar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  flex-wrap: wrap;
}

.tab {
  height: 40px;
  font-size: var(--mantine-font-size-md);
  font-weight: 600;
}

.tab:not([data-active]) {
  color: var(--color-text-secondary);
}

.tabPanel {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

.code {
  margin: 0;
  padding: 12px;
  border-radius: 8px;
  background: var(--color-fill);
  color: var(--color-text);
  font-family: var(--mantine-font-family-monospace);
  font-size: var(--mantine-font-size-xs);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.eventGroups {
  margin-top: 8px;
  columns: 3 220px;
  column-gap: 12px;
}

.eventGroup {
  display: flex;
  flex-direction: column;
  gap: 8px;
  margin-bottom: 12px;
  padding: 12px;
  border: 1px solid var(--color-border);
  border-radius: 12px;
  break-inside: avoid;
}

.eventGroup > :first-child {
  padding-bottom: 8px;
  border-bottom: 1px solid var(--color-border);
  font-weight: 600;
}

.summary {
  flex: none;
  gap: 12px;
  padding: 16px;
}
