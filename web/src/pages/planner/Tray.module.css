.tray {
  flex: none;
  border: 1px solid var(--color-border);
  border-radius: 12px;
  background: var(--color-card);
}

.tray[data-targeted] {
  outline: 2px solid var(--color-text);
  outline-offset: -2px;
}

.scroller {
  overflow-x: auto;
  scrollbar-width: thin;
}

.cards {
  position: relative;
  height: 154px;
}

.card {
  position: absolute;
  display: flex;
  flex-direction: column;
  align-items: stretch;
  width: 268px;
  height: 142px;
  padding: 0;
  overflow: hidden;
  border: 1px solid var(--color-border);
  border-radius: 8px;
  outline-offset: -2px;
  background: var(--color-card);
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
  user-select: none;

  &:hover,
  &[aria-current='true'] {
    border-color: var(--color-text-tertiary);
  }

  &[data-movable] {
    cursor: grab;
    touch-action: pan-x;
  }

  &[data-moving] {
    opacity: 0.45;
  }

  &:not([data-movable]) .grip {
    display: none;
  }
}

.body {
  flex: 1;
  padding: 10px 12px 0;
}

.grip {
  float: right;
  color: var(--color-text-tertiary);
}

.footer {
  display: flex;
  align-items: center;
  gap: 6px;
  height: 36px;
  padding: 0 12px;
  border-top: 1px solid var(--color-border);
  background: color-mix(in srgb, var(--color-fill) 50%, var(--color-card));
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;

  & > span:first-of-type {
    flex: 1;
  }

  &[data-tone='accent'] {
    color: var(--tone-accent-text);
  }

  &[data-tone='danger'] {
    color: var(--tone-danger-text);
  }
}

.empty {
  margin: 0 16px 12px;
  padding: 12px;
  border: 1px dashed var(--color-input-border);
  border-radius: 8px;
  color: var(--color-text-tertiary);
  text-align: center;
}
