.frame {
  position: relative;
  min-width: 0;
  isolation: isolate;
  overflow: hidden;
  background: var(--color-fill);
}

.card {
  flex: none;
  overflow: hidden;
  border: 1px solid var(--color-border);
  border-radius: 12px;
}

.footer {
  padding: 12px 16px;
  font-variant-numeric: tabular-nums;
}

.controls,
.pill {
  position: absolute;
  top: 10px;
  background: var(--color-card);
  box-shadow: var(--shadow-floating);
}

.controls {
  right: 10px;
  overflow: hidden;
  border: 1px solid var(--color-input-border);
  border-radius: 8px;
}

.control {
  display: grid;
  place-items: center;
  width: 30px;
  height: 31px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--color-text);
  cursor: pointer;
}

.control + .control {
  border-top: 1px solid var(--color-input-border);
}

.control:is(:hover, :active) {
  background: var(--color-fill);
}

.control:focus-visible {
  outline: 2px solid var(--color-primary);
  outline-offset: -2px;
}

@media (pointer: coarse) {
  .control {
    width: 44px;
    height: 44px;
  }
}

.pill {
  left: 10px;
  z-index: 1;
  display: flex;
  align-items: center;
  gap: 6px;
  max-width: calc(100% - 64px);
  padding: 3px 10px;
  border-radius: 12px;
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  pointer-events: none;
}

.attribution {
  position: absolute;
  bottom: 6px;
  left: 8px;
  padding: 0 4px;
  border-radius: 4px;
  background: var(--color-card);
  color: var(--color-text-secondary);
  font-size: 10px;
  line-height: 14px;
  text-decoration: none;
}

.frame canvas:focus-visible {
  outline: 2px solid var(--color-primary);
  outline-offset: -2px;
}

.legendItem {
  display: flex;
  align-items: center;
  gap: 6px;
  height: 28px;
  padding: 0 8px;
  border-radius: 14px;
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-sm);
}

.legendItem:hover {
  background: var(--color-fill);
}

.legendItem[aria-pressed='true'] {
  background: var(--color-slate);
  color: var(--color-on-solid);
}
