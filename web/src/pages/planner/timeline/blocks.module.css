.swatch,
.trip {
  border: 1px solid transparent;
  background: var(--tone-accent-fill);
  color: var(--tone-accent-text);

  &[data-variant='completed'] {
    background: var(--tone-success-fill);
    color: var(--tone-success-text);
  }

  &[data-variant='in_progress'] {
    background: var(--marker-in-use);
    color: var(--color-on-solid);
  }

  &[data-variant='proposed'] {
    border: 1px dashed currentcolor;
    background: var(--color-card);
  }

  &[data-variant='moved'],
  &[data-variant='released'] {
    background: var(--tone-neutral-fill);
    color: var(--tone-neutral-text);

    & strong {
      text-decoration: line-through;
    }
  }

  &[data-unreachable] {
    border-color: currentcolor;
    background: var(--tone-danger-fill);
    color: var(--tone-danger-text);
  }
}

.swatch {
  width: 12px;
  height: 12px;
  border-radius: 3px;
}

.trip {
  position: absolute;
  top: 4px;
  z-index: 1;
  height: 36px;
  padding: 0 0 0 3px;
  overflow: hidden;
  border-radius: 6px;
  box-shadow: 0 0 0 1px var(--color-card);
  font-size: 0.6875rem;
  line-height: 15px;
  text-align: left;
  white-space: nowrap;
  cursor: pointer;

  & > * {
    display: block;
    overflow: hidden;
    text-overflow: ellipsis;
  }

  & strong {
    font-weight: 600;
    text-overflow: clip;
  }

  & svg {
    margin-right: 2px;
    vertical-align: -2px;
  }

  &:hover,
  &[aria-current='true'] {
    border-color: currentcolor;
  }

  &:focus-visible,
  &[aria-current='true'] {
    z-index: 2;
    outline: 2px solid var(--color-text);
  }

  &[data-movable] {
    cursor: grab;
    touch-action: none;
  }

  &[data-moving] {
    opacity: 0.45;
  }

  &[data-starts-earlier] {
    border-start-start-radius: 0;
    border-end-start-radius: 0;
  }

  &[data-ends-later] {
    border-start-end-radius: 0;
    border-end-end-radius: 0;
  }

  &[data-half] {
    height: 18px;

    & span {
      display: none;
    }
  }

  &[data-half='bottom'] {
    top: 23px;
  }
}

.leg {
  position: absolute;
  top: 21px;
  border-top: 2px dotted var(--color-text-tertiary);

  /* It reaches back into the previous trip, so it runs below both. */
  &[data-unreachable] {
    top: 41px;
    z-index: 2;
    border-top: 3px solid var(--color-primary-text);
  }
}

.legSwatch {
  width: 16px;
  border-top: 2px dotted var(--color-text-tertiary);
}

.band {
  position: absolute;
  inset: 4px 4px 4px 0;
  display: flex;
  border-radius: 6px;
  background: var(--tone-warning-fill);
  color: var(--tone-warning-text);
  font-size: var(--mantine-font-size-xs);

  & span {
    position: sticky;
    left: var(--label-width);
    display: flex;
    align-items: center;
    gap: 8px;
    padding: 0 8px;
  }
}

.dropMarker {
  position: absolute;
  top: 3px;
  z-index: 3;
  height: 38px;
  padding-left: 4px;
  border: 2px solid var(--color-text);
  border-radius: 6px;
  background: color-mix(in srgb, var(--color-card) 85%, transparent);
  font-size: 0.6875rem;
  font-weight: 700;
  line-height: 34px;
}
