.columns {
  display: grid;
  grid-template-columns: minmax(0, 6fr) minmax(0, 5fr);
  gap: 24px;
}

.column,
.list {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

/* A fixed height, so that the dialog stays still during a search. */
.list {
  height: clamp(200px, 100dvh - 420px, 480px);
  overflow-y: auto;
  scrollbar-width: thin;
}

.option {
  flex: none;
  overflow: hidden;
  border: 1px solid var(--color-input-border);
  border-radius: 12px;
  cursor: pointer;
}

.option:hover {
  background: color-mix(in srgb, var(--color-fill) 50%, var(--color-card));
}

.option[data-selected] {
  border-color: var(--color-primary);
  outline: 1px solid var(--color-primary);
  outline-offset: -2px;
  background: var(--color-primary-tint);
}

.summary {
  flex: 1;
  min-width: 0;
}

.tag,
.warning {
  display: flex;
  align-items: center;
  gap: 6px;
  font-size: var(--mantine-font-size-xs);
}

.tag {
  margin-bottom: -4px;
  padding: 10px 12px 0;
  color: var(--color-text-secondary);
  font-weight: 600;
}

.tag[data-suggested] {
  color: var(--color-primary-text);
}

.warning {
  padding: 5px 12px;
  background: var(--tone-warning-fill);
  color: var(--tone-warning-text);
}

.unavailableRow {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 40px;
  border-top: 1px solid var(--color-border);
}
