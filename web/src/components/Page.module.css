.page {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
  padding: 16px 24px;
  overflow-y: auto;
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

/* A select filter reads like the buttons beside it. */
.toolbar input[aria-haspopup='listbox'] {
  font-weight: 600;
}

.actions {
  display: flex;
  gap: 8px;
  margin-left: auto;
}
