.overview {
  --empty-state-icon-size: 40px;

  container-type: inline-size;
  display: flex;
  flex: 1 0 auto;
  flex-direction: column;
  gap: 16px;
  padding: 8px 0;
}

.panels {
  display: grid;
  flex: 1;
  grid-template: minmax(378px, 4fr) minmax(280px, 3fr) / minmax(0, 432fr) minmax(0, 264fr) minmax(0, 440fr);
  gap: 16px;
}

.panels > :nth-child(2) {
  grid-column: span 2;
}

.panels[data-count='2'] {
  grid-template-rows: minmax(378px, max-content);
}

.panels[data-count='3'] > :last-child {
  grid-column: span 3;
}

.panels[data-count='4'] > :nth-child(3) {
  grid-column: span 2;
}

.row {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  max-height: 80px;
  padding: 6px 16px;
  outline-offset: -2px;
  color: inherit;
  text-decoration: none;
}

.row + .row {
  border-top: 1px solid var(--color-border);
}

a.row:hover {
  background: var(--color-fill);
}

a.row:hover p {
  color: var(--color-text);
}

.rowText {
  flex: 1;
  min-width: 0;
}

.steps {
  display: flex;
}

.steps .row {
  min-width: 0;
  min-height: 72px;
  border-top: 0;
}

.steps .row + .row {
  border-left: 1px solid var(--color-border);
}

.donutTotal {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  text-align: center;
  pointer-events: none;
}

.share {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 24px;
  color: inherit;
  font-variant-numeric: tabular-nums;
  text-decoration: none;
}

.share:hover {
  text-decoration: underline;
}

@container (width < 960px) {
  div.panels {
    grid-template: none / repeat(2, minmax(0, 1fr));
    grid-auto-rows: minmax(300px, auto);
  }

  div.panels[data-count] > * {
    grid-column: span 1;
  }

  div.panels[data-count] > :is(:nth-child(-n + 2), :last-child:nth-child(odd)) {
    grid-column: span 2;
    min-height: 360px;
  }
}
