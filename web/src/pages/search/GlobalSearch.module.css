.trigger {
  display: flex;
  flex: none;
  align-items: center;
  gap: 6px;
  width: 280px;
  height: 36px;
  padding: 0 10px;
  border-radius: 8px;
  background: var(--color-fill);
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-sm);
}

.trigger:hover {
  background: var(--color-fill-pressed);
}

.label {
  flex: 1;
  overflow: hidden;
  white-space: nowrap;
  text-overflow: ellipsis;
}

kbd.shortcut {
  padding: 1px 5px;
  border: 1px solid var(--color-input-border);
  background: var(--color-card);
  color: var(--color-text-secondary);
  font: inherit;
  font-size: var(--mantine-font-size-xs);
}

@media (width < 1100px) {
  .trigger {
    width: 36px;
  }

  /* It stays the button's accessible name. */
  .label {
    position: absolute;
    width: 1px;
    clip-path: inset(50%);
  }

  .trigger .shortcut {
    display: none;
  }
}

/* The scroll area would otherwise grow to the longest line, and push the badges out of view. */
.results [role='listbox'] {
  contain: inline-size;
}

.results .action {
  display: flex;
  gap: 12px;
  min-height: 44px;
  padding: 6px 12px;
}

.results .action[data-selected] {
  background: var(--color-fill-pressed);
  color: var(--color-text);
}
