.statistics {
  container-type: inline-size;
  display: flex;
  flex: 1 0 auto;
  flex-direction: column;
  gap: 16px;
  padding: 4px 0 8px;
}

.emptyPanel {
  flex: 1;
}

.charts {
  display: grid;
  grid-auto-rows: minmax(290px, auto);
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 16px;
}

.charts > :first-child {
  grid-column: 1 / -1;
}

.bucketChart {
  display: flex;
  flex-direction: column;
}

.plot {
  position: relative;
  flex: 1;
}

.tableButton,
.legendItem {
  display: flex;
  align-items: center;
  gap: 6px;
}

.legendItem::before {
  content: '';
  width: 8px;
  height: 8px;
  border-radius: 2px;
  background: var(--series-color);
}

.ranking {
  display: grid;
  grid-template-columns: fit-content(50%) minmax(0, 1fr) auto;
  padding: 8px 0;
}

.rankingRow {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: subgrid;
  align-items: center;
  gap: 12px;
  min-height: 32px;
  padding: 0 16px;
  outline-offset: -2px;
  color: inherit;
  font-variant-numeric: tabular-nums;
  text-decoration: none;
}

.rankingRow:hover {
  background: var(--color-fill);
}

.rankingRow strong {
  text-align: right;
}

.plateCell {
  overflow: hidden;
}

.bar {
  height: 10px;
  border-radius: 3px;
  background: var(--color-primary);
}

.tablesTarget {
  outline: none;
}

.tables {
  max-height: 720px;
}

.tables td + td {
  font-variant-numeric: tabular-nums;
}

.tables h2 {
  margin-right: 8px;
}

.tables input {
  width: 232px;
}

.tables table {
  min-width: 1000px;
}

.tables tbody td {
  position: relative;
  height: 44px;
}

.tables tr > :last-child {
  padding-right: 16px;
}

.sortButton {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  min-height: 28px;
  font: inherit;
  line-height: 1.2;
  text-align: inherit;
  overflow-wrap: normal;
}

.sortButton svg {
  flex: none;
}

.sortButton:hover,
[aria-sort] > .sortButton {
  color: var(--color-text);
}

.definitions {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(280px, 1fr));
  gap: 16px 32px;
  margin: 0;
  padding: 16px;
}

@container (width >= 960px) {
  .charts[data-has-fleet='true'] > :first-child {
    grid-column: span 2;
  }
}

@container (width < 960px) {
  .charts {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .charts[data-has-fleet='false'] > :last-child {
    grid-column: 1 / -1;
  }
}

@container (width < 600px) {
  .charts {
    grid-template-columns: minmax(0, 1fr);
  }
}
