.header {
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
  height: 64px;
  padding: 0 24px;
  border-bottom: 1px solid var(--color-border);
  background: var(--color-card);
}

.title {
  white-space: nowrap;
}

.account {
  display: flex;
  align-items: center;
  gap: 12px;
  border-radius: 8px;
}
