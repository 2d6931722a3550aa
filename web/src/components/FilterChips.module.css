.chip {
  height: 32px;
  padding: 0 12px;
  border-radius: 16px;
  background: var(--color-fill);
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
}

.chip:hover {
  background: var(--color-fill-pressed);
}

.chip[aria-pressed='true'] {
  background: var(--color-slate);
  color: var(--color-on-solid);
}

[data-mantine-color-scheme='dark'] .chip[aria-pressed='true'] {
  background: var(--color-slate-raised);
}

.count {
  margin-left: 6px;
  font-weight: 400;
}
