.row {
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 0 16px;
  container-type: inline-size;
  outline-offset: -2px;
  color: inherit;
  text-decoration: none;
}

.row + .row {
  border-top: 1px solid var(--color-border);
}

a.row:hover {
  background: color-mix(in srgb, var(--color-fill) 50%, var(--color-card));
}

.statusChange {
  flex: none;
  margin-left: auto;
  font-size: var(--mantine-font-size-xs);
}

.previousValue {
  position: relative;
  color: var(--color-text-tertiary);
}

.previousValue svg {
  vertical-align: -2px;
}

.newValue {
  font-weight: 500;
}

/* The event's title needs the room more. */
@container (width < 390px) {
  .statusChange .previousValue {
    display: none;
  }
}

.changes {
  padding-block: 8px;
}

.changes dl {
  display: grid;
  grid-template-columns: 112px 1fr;
  align-items: baseline;
  gap: 2px 8px;
  margin: 0;
}

.changes dt {
  color: var(--color-text-tertiary);
}

.changes dd {
  margin: 0;
}
