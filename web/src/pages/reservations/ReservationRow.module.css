.row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  margin: 0 -8px;
  padding: 4px 8px;
  border-radius: 8px;
  color: inherit;
  text-decoration: none;
}

.row:hover {
  background: color-mix(in srgb, var(--color-fill) 50%, var(--color-card));
}

.row > :first-child {
  flex: 1;
}
