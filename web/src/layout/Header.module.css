.header {
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
  height: 64px;
  padding: 0 24px;
  border-bottom: 1px solid var(--color-border);
  background: var(--color-card);
}

/* A date that does not fit whole wraps out of view. */
.heading {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 12px;
  height: 26px;
  overflow: hidden;
  white-space: nowrap;
}

.account {
  display: flex;
  align-items: center;
  gap: 12px;
  border-radius: 8px;
}
