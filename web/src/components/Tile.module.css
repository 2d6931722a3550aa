.tiles {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
}

.tile {
  position: relative;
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

a.tile:hover {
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

@container (width < 960px) {
  .tile {
    flex-basis: 40%;
  }
}
