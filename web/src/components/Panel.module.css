.panel {
  display: flex;
  flex-direction: column;
  min-width: 0;
  overflow: hidden;
  border: 1px solid var(--color-border);
  border-radius: 12px;
  background: var(--color-card);
}

.header {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 8px;
  min-height: 52px;
  padding: 8px 16px;
  border-bottom: 1px solid var(--color-border);
  color: var(--color-text-tertiary);
}

.header h2 {
  color: var(--color-text);
}

.aside {
  margin-left: auto;
}
