.panel {
  flex: 1;
  min-height: 320px;
}

.chips {
  padding: 12px 16px;
  border-bottom: 1px solid var(--color-border);
}

.scroller {
  flex: 1;
  overflow: auto;
  outline-offset: -2px;
}

.table {
  width: 100%;
  min-width: 640px;
  border-spacing: 0;
  table-layout: fixed;
}

.table th,
.table td {
  padding: 0 8px;
  border-bottom: 1px solid var(--color-border);
  text-align: left;
  overflow-wrap: anywhere;
}

.table :is(th, td):first-child {
  padding-left: 16px;
}

.table th {
  position: sticky;
  top: 0;
  z-index: 1;
  height: 36px;
  background: color-mix(in srgb, var(--color-fill) 50%, var(--color-card));
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

.table td {
  height: 56px;
}

.table tr[data-linked]:hover {
  background: color-mix(in srgb, var(--color-fill) 50%, var(--color-card));
  cursor: pointer;
}

.table tr[data-selected][data-linked] {
  background: var(--color-primary-tint);
}

.table tr[data-selected] td:first-child {
  box-shadow: inset 3px 0 var(--color-primary);
}

.rowLink {
  display: block;
  color: inherit;
  text-decoration: none;
}

.stackedCell {
  min-width: 0;
}

.pager {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 47px;
  margin-top: -1px;
  padding: 8px 16px;
  border-top: 1px solid var(--color-border);
}
