import escapeHtml from 'escape-html';
import { renderLink, renderMailFrame, renderParagraph } from './mailFrame.js';

const STYLES = {
  section: 'margin:16px 0 12px;padding:12px 16px;border-radius:10px;background:#F3F4F6',
  sectionTitle: 'margin:4px 0;font-weight:600',
  table: 'table-layout:fixed;font-size:14px;line-height:20px',
  label: 'width:34%;padding:4px 12px 4px 0;color:#4B5563;font-weight:400;text-align:left;vertical-align:top',
  value: 'padding:4px 0;color:#111827;font-weight:500;vertical-align:top',
  settingsLink: 'color:#4B5563',
};

function renderField([label, value]) {
  const labelCell = `<th scope="row" style="${STYLES.label}">${escapeHtml(label)}</th>`;
  return `<tr>${labelCell}<td style="${STYLES.value}">${escapeHtml(value)}</td></tr>`;
}

function renderSection({ title, fields }) {
  const titleHtml = title ? renderParagraph(title, STYLES.sectionTitle) : '';
  const rowsHtml = fields.map(renderField).join('');
  const tableHtml = `<table width="100%" cellpadding="0" cellspacing="0" style="${STYLES.table}">${rowsHtml}</table>`;
  return `<div style="${STYLES.section}">${titleHtml}${tableHtml}</div>`;
}

export function renderNotificationMailHtml(content) {
  const htmlBlocks = [
    renderParagraph(content.greeting),
    renderParagraph(content.introduction),
    ...content.sections.map(renderSection),
    ...(content.omittedItems ? [renderParagraph(content.omittedItems)] : []),
    renderLink(content.action, content.url),
  ];
  const settingsLink = renderLink(content.settingsAction, content.settingsUrl, STYLES.settingsLink);
  const footerHtml = `${escapeHtml(content.footer)}<br>${settingsLink}`;
  return renderMailFrame({ ...content, heading: content.subject, htmlBlocks, footerHtml });
}

export function renderNotificationMailText(content, formatField) {
  const sectionTexts = content.sections.map(({ title, fields }) =>
    [title ?? content.subject, ...fields.map(([label, value]) => formatField(label, value))].join('\n'),
  );
  const paragraphs = [
    content.greeting,
    content.introduction,
    ...sectionTexts,
    content.omittedItems,
    `${content.action}\n${content.url}`,
    content.footer,
    `${content.settingsAction}\n${content.settingsUrl}`,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
