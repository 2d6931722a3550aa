.layout {
  display: flex;
  height: 100dvh;
}

.column {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}

.content {
  position: relative;
  display: flex;
  flex: 1;
  min-height: 0;
  outline: none;
}

.skipLink {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 500;
  padding: 8px 12px;
  border-radius: 8px;
  background: var(--color-card);
  color: var(--color-text);
}

.skipLink:not(:focus) {
  transform: translateY(-200%);
}

.offlineBanner {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 8px 24px;
  background: var(--color-slate);
  color: var(--color-on-solid);
}
