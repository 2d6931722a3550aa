:root {
  /* The console's style sheets that this page shares read it. */
  --mantine-font-size-xs: 0.75rem;
}

*,
::before,
::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--color-card);
  color: var(--color-text);
  font:
    0.9375rem/1.34 'Inter Variable',
    sans-serif;
  -webkit-font-smoothing: antialiased;
  -webkit-text-size-adjust: 100%;
}

h1,
p {
  margin: 0;
}

h1 {
  font-size: 1.25rem;
  line-height: 1.3;
}

strong {
  font-weight: 600;
}

:focus-visible {
  outline: 2px solid var(--color-text);
  outline-offset: -2px;
}
