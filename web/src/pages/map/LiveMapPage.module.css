section.panel {
  display: grid;
  flex: 1;
  grid-template: auto minmax(0, 1fr) / clamp(296px, 30%, 360px) minmax(0, 1fr);
  min-height: 480px;
}

.search,
.legend {
  display: flex;
  align-items: center;
  padding: 10px 12px;
  border-bottom: 1px solid var(--color-border);
}

.legend {
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 12px;
  padding-right: 16px;
}

.search,
.list {
  border-right: 1px solid var(--color-border);
}

.list {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

.scroller {
  flex: 1;
  overflow-y: auto;
}

.rows {
  position: relative;
  margin: 0;
  padding: 0;
  list-style: none;
}

.row {
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: 4px;
  height: 100%;
  padding: 0 16px;
  border-bottom: 1px solid var(--color-border);
  outline-offset: -2px;
  color: inherit;
  text-decoration: none;
}

.row:hover {
  background: var(--color-fill);
}

.row[aria-current='true'] {
  background: var(--color-primary-tint);
  box-shadow: inset 3px 0 var(--color-primary);
}

.card {
  position: absolute;
  right: 12px;
  bottom: 28px;
  z-index: 1;
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 380px;
  max-width: calc(100% - 24px);
  padding: 12px 16px 16px;
  border-radius: 12px;
  background: var(--color-card);
  box-shadow: var(--shadow-floating);
}
