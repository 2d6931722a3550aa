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
