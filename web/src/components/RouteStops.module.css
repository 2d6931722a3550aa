.step {
  position: relative;
  padding-left: 22px;
  overflow-wrap: anywhere;
}

.step::before {
  content: '';
  position: absolute;
  top: 4px;
  left: 0;
  width: 10px;
  height: 10px;
  border: 2px solid var(--dot-color);
  border-radius: 50%;
  background: var(--dot-color);
}

.step[data-hollow]::before {
  background: none;
}

.step:not(:last-child) {
  padding-bottom: 10px;
}

.step:not(:last-child)::after {
  content: '';
  position: absolute;
  top: 17px;
  bottom: -1px;
  left: 4px;
  width: 2px;
  background: var(--color-input-border);
}

.compact .step {
  padding: 0 0 0 16px;
}

.compact .step::before {
  top: 5px;
  width: 8px;
  height: 8px;
}

.compact .step::after {
  display: none;
}
