import {
  COLORS,
  CONTENT_WIDTH,
  drawText,
  GAP,
  getColumnWidth,
  MARGIN,
  measureText,
  reserveHeight,
  splitIntoRows,
  TEXT_STYLES,
} from './pdfLayout.js';

const CORNER_RADIUS = 8;
const LABEL_HEIGHT = 13;
const DOT_RADIUS = 3;
const BANNER_PADDING = 20;
const FOOTER_OFFSET = 44;
const PAGE_NUMBER_WIDTH = 120;

export function drawBanner(document, text) {
  const height = measureText(document, text, TEXT_STYLES.brand) + 2 * BANNER_PADDING;
  document.rect(0, 0, document.page.width, height).fill(COLORS.primary);
  drawText(document, text, TEXT_STYLES.brand, { y: BANNER_PADDING });
  document.y = height + 2 * GAP;
}

function drawFact(document, { label, value, valueColor = COLORS.text, dotColor }, { x, y, width }) {
  const labelIndent = dotColor ? 3.5 * DOT_RADIUS : 0;
  if (dotColor) document.circle(x + DOT_RADIUS, y + 5, DOT_RADIUS).fill(dotColor);
  drawText(document, label, TEXT_STYLES.label, { x: x + labelIndent, y, width: width - labelIndent });
  drawText(document, value, { ...TEXT_STYLES.value, color: valueColor }, { x, y: y + LABEL_HEIGHT, width });
}

function getFactWidth(columnCount) {
  return getColumnWidth(CONTENT_WIDTH - 2 * GAP, columnCount);
}

function measureFactRow(document, facts, columnCount) {
  const width = getFactWidth(columnCount);
  const valueHeights = facts.map(({ value }) => measureText(document, value, TEXT_STYLES.value, width));
  return LABEL_HEIGHT + Math.max(...valueHeights) + GAP;
}

export function measureFactCard(document, facts, columnCount) {
  return splitIntoRows(facts, columnCount).reduce(
    (height, row) => height + measureFactRow(document, row, columnCount),
    GAP,
  );
}

/**
 * A grey card of labelled values, kept on one page.
 * @param {{ label: string, value: string, valueColor?: string, dotColor?: string }[]} facts
 */
export function drawFactCard(document, facts, columnCount) {
  const height = measureFactCard(document, facts, columnCount);
  const width = getFactWidth(columnCount);
  reserveHeight(document, height);
  document.roundedRect(MARGIN, document.y, CONTENT_WIDTH, height, CORNER_RADIUS).fill(COLORS.fill);

  let y = document.y + GAP;
  for (const row of splitIntoRows(facts, columnCount)) {
    row.forEach((fact, columnIndex) => {
      drawFact(document, fact, { x: MARGIN + GAP + columnIndex * (width + GAP), y, width });
    });
    y += measureFactRow(document, row, columnCount);
  }
  document.y = y;
}

const PHOTO_COLUMN_COUNT = 2;
const PHOTO_WIDTH = getColumnWidth(CONTENT_WIDTH, PHOTO_COLUMN_COUNT);
const PHOTO_HEIGHT = PHOTO_WIDTH * 0.75;
const CAPTION_OFFSET = 4;
export const PHOTO_ROW_HEIGHT = PHOTO_HEIGHT + CAPTION_OFFSET + LABEL_HEIGHT;

// A photo is evidence, so it is fitted into its frame and never cropped.
function drawPhoto(document, { content, caption }, x, y) {
  document.save().roundedRect(x, y, PHOTO_WIDTH, PHOTO_HEIGHT, CORNER_RADIUS).clip();
  document.rect(x, y, PHOTO_WIDTH, PHOTO_HEIGHT).fill(COLORS.fill);
  document.image(Buffer.from(content), x, y, {
    fit: [PHOTO_WIDTH, PHOTO_HEIGHT],
    align: 'center',
    valign: 'center',
  });
  document.restore();
  drawText(document, caption, TEXT_STYLES.label, {
    x,
    y: y + PHOTO_HEIGHT + CAPTION_OFFSET,
    width: PHOTO_WIDTH,
  });
}

/** @param {{ content: Uint8Array, caption: string }[]} photos */
export function drawPhotoGrid(document, photos) {
  for (const row of splitIntoRows(photos, PHOTO_COLUMN_COUNT)) {
    reserveHeight(document, PHOTO_ROW_HEIGHT);
    const { y } = document;
    row.forEach((photo, columnIndex) =>
      drawPhoto(document, photo, MARGIN + columnIndex * (PHOTO_WIDTH + GAP), y),
    );
    document.y = y + PHOTO_ROW_HEIGHT + GAP / 2;
  }
}

/** Call it last. `formatPageNumber` gets the page's number and the page count. */
export function drawFooters(document, text, formatPageNumber) {
  const pageCount = document.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    document.switchToPage(pageIndex);
    const y = document.page.height - FOOTER_OFFSET;
    // With a height, text below the bottom margin does not start a page.
    const line = { y: y + GAP / 2, height: LABEL_HEIGHT, ellipsis: true };
    document.rect(MARGIN, y, CONTENT_WIDTH, 0.5).fill(COLORS.border);
    drawText(document, text, TEXT_STYLES.label, { ...line, width: CONTENT_WIDTH - PAGE_NUMBER_WIDTH });
    drawText(document, formatPageNumber(pageIndex + 1, pageCount), TEXT_STYLES.label, {
      ...line,
      align: 'right',
    });
  }
}
