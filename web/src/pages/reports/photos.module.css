.grid {
  display: grid;
  grid-template-columns: repeat(var(--column-count), minmax(0, 1fr));
  gap: 8px;
}

.tile {
  position: relative;
  aspect-ratio: 4 / 3;
  min-height: 0;
  overflow: hidden;
  border-radius: 8px;
  background: var(--color-fill);
}

button.tile:hover {
  opacity: 0.85;
}

.tile[data-failed] {
  outline: 2px solid var(--color-primary);
}

.thumbnail {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.placeholder {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 4px;
  height: 100%;
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  text-align: center;
}

.dropArea {
  border-radius: 8px;
}

.dropArea[data-dragging] {
  outline: 2px dashed var(--color-primary);
  outline-offset: 4px;
}

.addTile {
  composes: tile;
  border: 1px dashed var(--color-text-tertiary);
  background: none;
  font-weight: 600;
}

.removeButton {
  position: absolute;
  top: 4px;
  right: 4px;
}

.progress {
  position: absolute;
  inset: auto 8px 8px;
  outline: 2px solid var(--color-card);
}

.viewer {
  display: flex;
  align-items: center;
  gap: 12px;
}

.stage {
  display: grid;
  place-items: center;
  height: 70dvh;
  overflow: hidden;
  border-radius: 8px;
  background: var(--color-fill);
}

.fullPhoto {
  width: 100%;
  height: 70dvh;
  object-fit: contain;
}
