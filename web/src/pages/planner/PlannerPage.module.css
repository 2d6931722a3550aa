.columns {
  display: flex;
  flex: 1;
  gap: 16px;
  min-height: 520px;
}

.main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}

.timelinePanel {
  flex: 1;
  min-height: 0;
}

.dateNavigation {
  display: flex;
  height: 36px;
  border: 1px solid var(--color-input-border);
  border-radius: 8px;
  background: var(--color-card);

  & button {
    height: 34px;
    min-height: 0;
    border: 0;
  }
}

.viewControl {
  align-items: center;
  background: var(--color-fill-pressed);

  & :global(.mantine-SegmentedControl-indicator) {
    background: var(--color-card);
  }

  & label:not([data-active]) {
    color: var(--color-text-secondary);
  }
}

.legend {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 16px;
  margin: 0;
  padding: 7px 16px;
  border-top: 1px solid var(--color-border);
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);

  & li {
    display: flex;
    align-items: center;
    gap: 6px;
  }
}

.dragOverlay {
  display: flex;
  align-items: center;
  justify-content: center;
  pointer-events: none;

  /* Above the pointer, so that the drop marker's time stays readable. */
  & span {
    padding: 4px 8px;
    border-radius: 6px;
    background: var(--color-slate);
    box-shadow: var(--shadow-floating);
    color: var(--color-on-solid);
    font-size: var(--mantine-font-size-xs);
    font-weight: 600;
    white-space: nowrap;
    transform: translateY(-32px);
  }
}
