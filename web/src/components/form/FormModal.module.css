/* Stays in view while a long form scrolls. The margins undo the dialog's padding. */
.actions {
  position: sticky;
  bottom: 0;
  z-index: 2;
  margin: -12px -24px -24px;
  padding: 12px 24px 24px;
  background: var(--color-card);
}
