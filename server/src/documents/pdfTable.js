import { COLORS, CONTENT_WIDTH, drawText, MARGIN, measureText, TEXT_STYLES } from './pdfLayout.js';

const CELL_PADDING = 5;
const DOT_RADIUS = 2.25;
const DOT_INDENT = 9;
const RULE_HEIGHT = 0.5;

const CELL_STYLE = { ...TEXT_STYLES.label, color: COLORS.text, lineGap: 1 };
const ROW_STYLES = {
  header: { text: { ...CELL_STYLE, font: 'semibold', color: COLORS.textSecondary }, fill: COLORS.fill },
  body: { text: CELL_STYLE },
  total: { text: { ...CELL_STYLE, font: 'bold' }, fill: COLORS.fill },
};

/** Places each paragraph of a row, with `top` measured from the row's upper edge. */
function layOutRow(document, columns, cells, rowStyle) {
  const paragraphs = [];
  let cellX = MARGIN;
  let contentBottom = 0;
  columns.forEach(({ width: cellWidth, align }, columnIndex) => {
    const cell = cells[columnIndex];
    let top = CELL_PADDING;
    for (const { text, dotColor } of Array.isArray(cell) ? cell : [{ text: cell }]) {
      const indent = CELL_PADDING + (dotColor ? DOT_INDENT : 0);
      const width = cellWidth - indent - CELL_PADDING;
      paragraphs.push({ text, dotColor, top, x: cellX + indent, width, align });
      top += measureText(document, text, rowStyle.text, width);
    }
    contentBottom = Math.max(contentBottom, top);
    cellX += cellWidth;
  });
  return { paragraphs, rowStyle, height: contentBottom + CELL_PADDING - rowStyle.text.lineGap };
}

function drawRow(document, { paragraphs, rowStyle, height }) {
  const rowY = document.y;
  if (rowStyle.fill) document.rect(MARGIN, rowY, CONTENT_WIDTH, height).fill(rowStyle.fill);
  else document.rect(MARGIN, rowY + height - RULE_HEIGHT, CONTENT_WIDTH, RULE_HEIGHT).fill(COLORS.border);

  for (const { text, dotColor, top, ...placement } of paragraphs) {
    const y = rowY + top;
    if (dotColor) document.circle(placement.x - DOT_INDENT + DOT_RADIUS, y + 5, DOT_RADIUS).fill(dotColor);
    drawText(document, text, rowStyle.text, { ...placement, y });
  }
  document.y = rowY + height;
}

/**
 * A table whose header is repeated on each page and whose rows are never split. A cell is a text, or an array of
 * paragraphs `{ text, dotColor }`.
 *
 * @param {{ header: string, width: number, align?: 'right' }[]} table.columns
 * @param {{ columns: object[], cells: string[] }} table.total The last row, with columns of its own.
 * @param {number} table.notesHeight What follows the table and stays on the page of its total.
 */
export function drawTable(document, { columns, rows, total, notesHeight }) {
  const headers = columns.map(({ header }) => header);
  const headerRow = layOutRow(document, columns, headers, ROW_STYLES.header);
  const totalRow = layOutRow(document, total.columns, total.cells, ROW_STYLES.total);

  drawRow(document, headerRow);
  rows.forEach((cells, rowIndex) => {
    const row = layOutRow(document, columns, cells, ROW_STYLES.body);
    const followingHeight = rowIndex === rows.length - 1 ? totalRow.height + notesHeight : 0;
    if (document.y + row.height + followingHeight > document.page.maxY()) {
      document.addPage();
      drawRow(document, headerRow);
    }
    drawRow(document, row);
  });
  drawRow(document, totalRow);
}
