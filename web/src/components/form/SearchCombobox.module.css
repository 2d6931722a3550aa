.options {
  max-height: min(360px, 45dvh);
  overflow-y: auto;
}

.option {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 36px;
}

.option > svg {
  flex: none;
  color: var(--color-text-secondary);
}

.options .option:is(:hover, [data-combobox-selected]) {
  background: var(--color-fill-pressed);
  color: var(--color-text);
}

.input {
  text-overflow: ellipsis;
}
