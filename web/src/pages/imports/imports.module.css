/* One height for every step, so that the buttons stay in place. */
.dialog {
  display: flex;
  flex-direction: column;
  height: 820px;
}

.dialogBody {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  min-height: 0;
}

/* The padding leaves room for focus rings. */
.content {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  min-height: 0;
  margin: -4px;
  padding: 4px;
  overflow-y: auto;
  outline: none;
}

.dropZone {
  display: flex;
  flex: 1;
  border: 2px dashed var(--color-input-border);
  border-radius: 12px;
}

.dropZone[data-dragged-over] {
  border-color: var(--color-primary);
  background: var(--color-primary-tint);
}

.templateText {
  flex: 1 1 320px;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: 12px;
  margin: 0;
  padding: 0;
  font-variant-numeric: tabular-nums;
}

.tiles li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 12px;
  border: 1px solid var(--color-border);
  border-radius: 12px;
}

.scroller {
  position: relative;
  flex: 1;
  min-height: 160px;
  overflow: auto;
  border: 1px solid var(--color-border);
  border-radius: 12px;
  outline-offset: -2px;
}

.table {
  composes: table from '../../components/DataTable.module.css';
}

.scroller .table {
  table-layout: auto;
}

.scroller .table tbody :is(th, td) {
  height: 40px;
  padding-block: 6px;
}

.scroller .table tbody th {
  position: static;
  background: none;
  color: var(--color-text);
  font-size: inherit;
  font-variant-numeric: tabular-nums;
  overflow-wrap: normal;
}

.scroller thead,
.previewRow {
  white-space: nowrap;
}

.optional {
  color: var(--color-text-secondary);
  font-weight: 400;
}

.invalidValue {
  padding: 2px 6px;
  border-radius: 4px;
  background: var(--tone-danger-fill);
  color: var(--tone-danger-text);
  box-decoration-break: clone;
}

.previousValue {
  display: block;
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
}
