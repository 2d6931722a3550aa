.badge,
.plate {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 4px;
  height: 22px;
  padding: 0 8px;
  font-size: var(--mantine-font-size-xs);
  white-space: nowrap;
  vertical-align: middle;
}

.badge {
  border-radius: 11px;
  font-weight: 600;
}

.plate {
  border: 1px solid var(--marker-retired);
  border-left: 5px solid var(--color-text-secondary);
  border-radius: 4px;
  background: var(--color-card);
  color: var(--color-text);
  font-weight: 700;
  letter-spacing: 0.02em;
}

.iconTile {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 10px;
}
