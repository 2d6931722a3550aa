.overview {
  container-type: inline-size;
  display: flex;
  flex: 1 0 auto;
  flex-direction: column;
  gap: 16px;
  padding: 8px 0;
}

.tiles {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
}

.tile {
  display: flex;
  flex: 1 1 0;
  flex-direction: column;
  justify-content: space-between;
  gap: 8px;
  min-width: 0;
  min-height: 96px;
  padding: 14px 16px;
  border-radius: 12px;
  background: var(--color-slate);
  color: var(--color-on-solid);
  text-decoration: none;
}

.tile[data-primary] {
  background: var(--color-primary);
}

.tile:hover {
  filter: brightness(0.92);
}

.tile:focus-visible {
  outline: 2px solid var(--color-text);
  outline-offset: 2px;
}

.figure {
  font-size: 28px;
  font-weight: 700;
  line-height: 32px;
}

.figure small {
  font-size: 15px;
  font-weight: 500;
  line-height: 1;
  color: var(--color-on-solid-secondary);
}

.note {
  padding: 3px 8px;
  border-radius: 11px;
  background: var(--color-slate-raised);
  font-size: var(--mantine-font-size-xs);
  font-weight: 500;
  line-height: 16px;
}

.tile[data-primary] .note {
  background: var(--color-primary-deep);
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

.chart {
  --chart-bar: var(--color-slate-raised);
  --chart-weekend-bar: var(--marker-retired);

  position: relative;
  flex: 1;
  min-height: 112px;
  font-size: 11px;
}

[data-mantine-color-scheme='dark'] .chart {
  --chart-bar: var(--color-text-tertiary);
  --chart-weekend-bar: var(--color-slate-raised);
}

/* Out of the flow, so that a chart follows its panel's size and never holds it. */
.chartArea {
  position: absolute;
  inset: 0;
}

.donutTotal {
  composes: chartArea;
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
  .tile {
    flex-basis: 40%;
  }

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
