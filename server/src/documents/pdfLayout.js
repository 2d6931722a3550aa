import { readFileSync } from 'node:fs';
import PDFDocument from 'pdfkit';

export const COLORS = {
  primary: '#DC2626',
  primaryText: '#B91C1C',
  pickup: '#059669',
  successText: '#065F46',
  text: '#111827',
  textSecondary: '#4B5563',
  fill: '#F3F4F6',
  border: '#D1D5DB',
  onSolid: '#FFFFFF',
};

export const TEXT_STYLES = {
  title: { font: 'bold', size: 20, color: COLORS.text, lineGap: 1 },
  brand: { font: 'bold', size: 13, color: COLORS.onSolid, lineGap: 0 },
  heading: { font: 'semibold', size: 12, color: COLORS.text, lineGap: 0 },
  value: { font: 'semibold', size: 10, color: COLORS.text, lineGap: 1 },
  body: { font: 'regular', size: 10, color: COLORS.text, lineGap: 3.5 },
  label: { font: 'regular', size: 8.5, color: COLORS.textSecondary, lineGap: 0 },
};

export const MARGIN = 48;
export const GAP = 12;
const A4_WIDTH = 595.28;
export const CONTENT_WIDTH = A4_WIDTH - 2 * MARGIN;
const BOTTOM_MARGIN = 64;

const WORD_START_PATTERN = /(?<=\n|[\p{L}\p{N}.,] )(?=[\p{L}\p{N}])/u;
const MAX_WORD_LENGTH = 120;
const WORD_PART_PATTERN = /.{1,6}\p{M}{0,4}/gsu;
const ZERO_WIDTH_SPACE = '\u200b';

function readFont(variant) {
  return readFileSync(
    new URL(import.meta.resolve(`@expo-google-fonts/inter/${variant}/Inter_${variant}.ttf`)),
  );
}

// PDF's built-in fonts cover Western European letters only. Inter also has the other Latin ones, Greek and Cyrillic.
const FONTS = {
  regular: readFont('400Regular'),
  semibold: readFont('600SemiBold'),
  bold: readFont('700Bold'),
};

/** An A4 document whose pages stay open, so that footers can be added once the page count is known. */
export function createPdfDocument({ language, info }) {
  const document = new PDFDocument({
    size: 'A4',
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: BOTTOM_MARGIN },
    bufferPages: true,
    font: null,
    lang: language,
    displayTitle: true,
    info,
  });
  for (const [name, font] of Object.entries(FONTS)) document.registerFont(name, font);
  return document;
}

/** A font has no glyph for a tab or another control character, and would draw a box. */
function replaceControlCharacters(text) {
  return text
    .replace(/\r\n?/g, '\n')
    .replaceAll('\t', '    ')
    .replace(/[^\P{Cc}\n]/gu, '');
}

/** pdfkit measures the rest of a long word again for each line, which takes minutes for 20,000 characters. */
function addBreakOpportunities(text) {
  return text
    .split(WORD_START_PATTERN)
    .map((word) =>
      word.length > MAX_WORD_LENGTH ? word.match(WORD_PART_PATTERN).join(ZERO_WIDTH_SPACE) : word,
    )
    .join('');
}

function prepareText(text) {
  return addBreakOpportunities(replaceControlCharacters(text));
}

function applyStyle(document, { font, size, color, lineGap }) {
  return document.font(font).fontSize(size).fillColor(color).lineGap(lineGap);
}

export function measureText(document, text, style, width = CONTENT_WIDTH) {
  return applyStyle(document, style).heightOfString(prepareText(text), { width });
}

/** Draws at the current height by default, continues on new pages, and leaves `document.y` below the text. */
export function drawText(document, text, style, { x = MARGIN, y = document.y, ...options } = {}) {
  applyStyle(document, style).text(prepareText(text), x, y, {
    width: CONTENT_WIDTH,
    ...options,
  });
}

/** Starts a new page unless a block of `height` fits on the current one. */
export function reserveHeight(document, height) {
  if (document.y + height > document.page.maxY()) document.addPage();
}

/** `firstBlockHeight` keeps the heading on the page of what follows it. */
export function drawHeading(document, text, firstBlockHeight) {
  const headingHeight = measureText(document, text, TEXT_STYLES.heading) + GAP / 2;
  document.y += 1.5 * GAP;
  reserveHeight(document, headingHeight + firstBlockHeight);
  drawText(document, text, TEXT_STYLES.heading);
  document.y += GAP / 2;
}

export function splitIntoRows(items, columnCount) {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

export function getColumnWidth(totalWidth, columnCount) {
  return (totalWidth - GAP * (columnCount - 1)) / columnCount;
}
