.bell {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 8px;
  color: var(--color-text-secondary);
}

.bell:hover,
.bell[aria-expanded='true'] {
  background: var(--color-fill-pressed);
  color: var(--color-text);
}

.unreadCount {
  position: absolute;
  top: -3px;
  left: 17px;
  min-width: 20px;
  padding: 0 4px;
  border: 2px solid var(--color-card);
  border-radius: 10px;
  background: var(--color-primary);
  color: var(--color-on-solid);
  font-size: 11px;
  font-weight: 700;
  line-height: 16px;
  text-align: center;
}

div.inbox {
  display: flex;
  flex-direction: column;
  min-width: 440px;
  max-width: 440px;
  max-height: min(680px, calc(100dvh - 80px));
  padding: 0;
  overflow: hidden;
  border-color: var(--color-border);
  background: var(--color-card);
}

.header {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 12px 16px;
  border-bottom: 1px solid var(--color-border);
}

.body {
  overflow-y: auto;
  overscroll-behavior: contain;
}

div.body:focus-visible {
  outline: none;
}

.list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.row {
  position: relative;
}

.row + .row {
  border-top: 1px solid var(--color-border);
}

.row:hover {
  background: var(--color-fill);
}

.link {
  display: flex;
  gap: 12px;
  padding: 12px 44px 12px 16px;
  outline-offset: -2px;
  color: inherit;
  text-decoration: none;
}

.rowText {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}

.unreadDot {
  position: absolute;
  top: 7px;
  right: 10px;
  display: grid;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: 50%;
}

.unreadDot::before {
  content: '';
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: var(--color-primary);
}

.unreadDot:hover {
  background: var(--color-fill-pressed);
}
