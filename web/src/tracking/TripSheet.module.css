.summary {
  display: grid;
  gap: 2px;
}

.statusRow {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 8px;
  margin-bottom: 6px;
}

.position {
  display: flex;
  align-items: center;
  gap: 6px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.position::before {
  content: '';
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: var(--marker-retired);
}

.position[data-state='live']::before {
  background: var(--marker-available);
}

.position[data-state='stale']::before {
  background: var(--marker-maintenance);
}

/* The figure leads where there is one. */
.summary:has(.figure) h1 {
  font-size: 1rem;
  font-weight: 600;
}

.figure {
  font-size: 1.75rem;
  font-weight: 700;
  line-height: 1.2;
}

.figure::first-letter {
  text-transform: uppercase;
}

.detail {
  color: var(--color-text-secondary);
}

.note,
.footnote {
  color: var(--color-text-tertiary);
  font-size: 0.8125rem;
}

.steps {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 4px;
  margin: 0;
  padding: 0;
  color: var(--color-text-tertiary);
  font-size: 0.75rem;
  list-style: none;
}

.steps [aria-current] {
  color: var(--color-text);
  font-weight: 600;
}

.bar,
.bar div {
  height: 4px;
  border-radius: 2px;
}

.bar {
  margin-bottom: 6px;
  background: var(--color-fill-pressed);
}

.bar div {
  background: var(--color-track);
}

.steps [aria-current] .bar {
  background: color-mix(in srgb, var(--color-track) 30%, var(--color-fill-pressed));
}

.driver,
.section {
  padding-top: 16px;
  border-top: 1px solid var(--color-border);
}

.driver {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}

.driverTexts {
  flex: 1 1 5rem;
}

.avatar {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--color-fill-pressed);
  color: var(--color-text-secondary);
  font-size: 1.125rem;
  font-weight: 600;
}

/* Larger than the console's chip: the passenger compares it with a vehicle in the street. */
.plate {
  padding: 6px 10px;
  border: 1px solid var(--marker-retired);
  border-left: 7px solid var(--color-text-secondary);
  border-radius: 6px;
  font-size: 1.0625rem;
  font-weight: 700;
  letter-spacing: 0.02em;
}

.footnote {
  margin-top: auto;
  font-size: 0.75rem;
}
