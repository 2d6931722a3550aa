.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr));
  align-items: start;
  gap: 16px;
  max-width: 1200px;
}

.body {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 16px;
}

.body dl {
  grid-template-columns: 176px 1fr;
}

.modeCard {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 12px;
  border-color: var(--color-input-border);
}

.modeCard[data-checked] {
  border-color: var(--color-primary);
  background: var(--color-primary-tint);
}
