html {
  background: #dde0e5;
}

/* A phone's width. The transform keeps sheets, which are fixed, inside it. */
body {
  max-width: 430px;
  margin: 0 auto !important;
  transform: translateZ(0);
  -webkit-font-smoothing: antialiased;
}

/* The phones' native headers inset their right button. The browser's header does not. */
div:has(> h1[aria-level]:only-child) + div:last-child > :last-child {
  margin-right: 16px;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}
