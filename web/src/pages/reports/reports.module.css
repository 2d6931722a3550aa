.userText {
  font-weight: 400;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.userText mark {
  padding: 0 2px;
  border-radius: 4px;
  background: var(--tone-warning-fill);
  color: var(--tone-warning-text);
  font-weight: 600;
  box-decoration-break: clone;
}

.copies {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
  gap: 12px;
}

.copy {
  overflow: hidden;
  border: 2px solid var(--color-border);
  border-radius: 12px;
}

.copy:has(input:checked) {
  border-color: var(--color-primary);
}

.copyHeader {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border-bottom: 1px solid var(--color-border);
  cursor: pointer;
}

.copyHeader:has(input:checked) {
  background: var(--color-primary-tint);
}

.copyFields {
  padding: 12px 16px;
}
