.day[aria-current='date']:not([data-selected]) {
  box-shadow: inset 0 0 0 1px var(--color-input-border);
  font-weight: 700;
}

.day[data-selected],
.day[data-selected]:hover {
  background: var(--color-slate-raised) !important;
  font-weight: 600;
}

/* Mantine halves the opacity, which leaves too little contrast. */
.day[data-outside] {
  opacity: 1;
}
