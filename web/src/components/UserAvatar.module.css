.avatar {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 50%;
  background: var(--color-fill-pressed);
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

.avatar[data-variant='ringed'] {
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
  background: var(--color-slate);
  color: var(--color-on-solid);
}
