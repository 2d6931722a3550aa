.marker {
  position: relative;
  display: grid;
  place-items: center;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  color: var(--color-text);
  font: inherit;
  font-size: 11px;
  font-weight: 700;
}

button.marker {
  cursor: pointer;
}

.marker:focus-visible {
  outline: 2px solid var(--color-text);
  outline-offset: 2px;
}

.marker[data-selected] {
  padding: 8px;
  background: color-mix(in srgb, var(--marker-color) 20%, transparent);
}

.disc,
.stop {
  display: grid;
  place-items: center;
  border: 2px solid var(--color-on-solid);
  border-radius: 50%;
  background: var(--marker-color);
  color: var(--color-on-solid);
}

.disc {
  width: 30px;
  height: 30px;
}

.marker[data-selected] .disc {
  width: 34px;
  height: 34px;
}

.marker[data-stale] .disc {
  opacity: 0.5;
}

.stop {
  width: 18px;
  height: 18px;
}

.tag {
  position: absolute;
  top: calc(100% + 2px);
  padding: 2px 6px;
  border: 1px solid var(--color-border);
  border-radius: 6px;
  background: var(--color-card);
  line-height: 14px;
  white-space: nowrap;
}

.tag small {
  display: block;
  font-size: 10px;
  font-weight: 500;
}

/* A tag that would cover a neighbour appears on demand. */
.marker:not(:hover, :focus-visible) .tag[data-crowded] {
  display: none;
}

.marker[data-selected] .tag {
  top: calc(100% - 4px);
  padding: 4px 8px;
  border-color: transparent;
  background: var(--color-slate);
  color: var(--color-on-solid);
  font-size: 12px;
}

.cluster {
  width: 40px;
  height: 40px;
  border: 2px solid var(--color-card);
}

.clusterCount {
  display: grid;
  place-items: center;
  width: 27px;
  height: 27px;
  border-radius: 50%;
  background: var(--color-card);
}

.dot {
  display: inline-block;
  flex: none;
  width: 8px;
  height: 8px;
  border-radius: 50%;
}
