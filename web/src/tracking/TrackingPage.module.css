.page {
  --gutter: max(16px, env(safe-area-inset-left), env(safe-area-inset-right));

  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

.header,
.banner {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 10px var(--gutter);
  color: var(--color-on-solid);
}

.header {
  z-index: 2;
  background: var(--color-header);
  box-shadow: var(--shadow-floating);
}

.header strong {
  flex: 1;
  font-size: 1.125rem;
  font-weight: 700;
}

.banner {
  background: var(--color-slate);
  font-size: 0.8125rem;
}

.banner svg {
  flex: none;
  color: var(--color-offline-icon);
}

.banner strong {
  display: block;
}

.trip {
  display: flex;
  flex: 1;
  flex-direction: column;
}

/* The details come first in the document, for screen readers. The map takes the height that they leave. */
.map {
  position: relative;
  flex: 1;
  order: -1;
  min-height: max(220px, 36svh);
  isolation: isolate;
  overflow: hidden;
  background: var(--color-fill);
}

.mapUnavailable {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 4px;
  padding: 16px;
  color: var(--color-text-secondary);
  text-align: center;
}

.sheet {
  z-index: 1;
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 16px var(--gutter) max(16px, env(safe-area-inset-bottom));
  background: var(--color-card);
  box-shadow: var(--shadow-floating);
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}

.skeleton {
  flex: none;
  border-radius: 8px;
  background: var(--color-fill);
}

.message {
  display: grid;
  flex: 1;
  place-content: center;
  justify-items: center;
  gap: 8px;
  padding: 24px 24px 15dvh;
  background: var(--color-page);
  text-align: center;
}

.message p {
  max-width: 22rem;
  color: var(--color-text-secondary);
}

.messageIcon {
  display: grid;
  place-items: center;
  width: 80px;
  height: 80px;
  margin-bottom: 8px;
  border-radius: 50%;
  background: var(--color-card);
  color: var(--color-primary-text);
}

.retryButton {
  min-height: 48px;
  margin-top: 12px;
  padding: 0 32px;
  border: 0;
  border-radius: 12px;
  background: var(--color-primary);
  color: var(--color-on-solid);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.retryButton:is(:hover, :active) {
  background: var(--color-primary-pressed);
}

@media (min-width: 700px) {
  .page {
    --gutter: max(24px, env(safe-area-inset-left));

    height: 100dvh;
  }

  .trip {
    flex-direction: row;
    min-height: 0;
  }

  .map {
    order: 1;
    min-height: 0;
  }

  .sheet {
    gap: 20px;
    width: 400px;
    padding-block: 24px;
    overflow-y: auto;
  }
}
