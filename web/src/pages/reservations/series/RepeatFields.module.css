.day {
  justify-content: center;
  width: 48px;
  height: 36px;
  padding: 0;
  border-radius: 8px;
  color: var(--color-text-secondary);
  font-weight: 600;
}

.day[data-checked] {
  background: var(--color-text);
  color: var(--color-card);
}

.checkIcon {
  display: none;
}
