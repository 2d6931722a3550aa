.panel {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 296px;
  overflow: hidden;
  border: 1px solid var(--color-border);
  border-radius: 12px;
  outline: none;
  background: var(--color-card);
}

.scroller {
  flex: 1 1 0;
  overflow-y: auto;
  outline-offset: -2px;
  scrollbar-width: thin;
}

.item {
  position: absolute;
  width: 100%;
}

.section {
  margin: 0;
  padding: 12px 16px;
  border-bottom: 1px solid var(--color-border);
}

.bars {
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-items: center;
  gap: 6px 8px;
  color: var(--color-text-secondary);
}

.bars strong,
.counts strong {
  color: var(--color-text);
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  text-align: right;
}

.bar {
  min-width: 2px;
  height: 10px;
  border-radius: 3px;
}

.counts {
  display: grid;
  gap: 6px;
  color: var(--color-text-secondary);

  & div,
  & dd {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 6px;
    margin: 0;
  }
}

.heading {
  display: flex;
  justify-content: space-between;
  padding: 9px 16px;
  border-bottom: 1px solid var(--color-border);
  background: color-mix(in srgb, var(--color-fill) 50%, var(--color-card));
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

.change {
  display: block;
  width: 100%;

  &:hover {
    background: var(--color-fill);
  }

  &:focus-visible {
    outline-offset: -2px;
  }
}

.actions {
  border-top: 1px solid var(--color-border);
}
