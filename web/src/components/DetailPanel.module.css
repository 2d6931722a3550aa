.panel {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 384px;
  max-width: 100%;
  border-left: 1px solid var(--color-border);
  outline: none;
  background: var(--color-card);
}

.header {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 16px 16px 12px 24px;
  overflow-wrap: anywhere;
}

.body {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  padding: 0 24px 16px;
  overflow-y: auto;
  outline-offset: -2px;
}

.section {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

.section:not(:first-child) {
  padding-top: 16px;
  border-top: 1px solid var(--color-border);
}

.list {
  display: grid;
  grid-template-columns: minmax(88px, auto) minmax(58%, 1fr);
  gap: 8px 12px;
  margin: 0;
}

.list dt {
  color: var(--color-text-tertiary);
}

.list dd {
  margin: 0;
  font-weight: 500;
  overflow-wrap: anywhere;
}

.footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 8px;
  padding: 16px 24px;
  border-top: 1px solid var(--color-border);
}

/* Too narrow for a table beside it, so it covers the table. */
@media (width < 1280px) {
  .panel {
    position: absolute;
    inset: 0 0 0 auto;
    z-index: 10;
    box-shadow: var(--shadow-floating);
  }
}
