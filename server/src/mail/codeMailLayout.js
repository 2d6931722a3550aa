import escapeHtml from 'escape-html';
import { renderLink, renderMailFrame, renderParagraph } from './mailFrame.js';

const STYLES = {
  instruction: 'margin:28px 0 12px;padding-top:24px;border-top:1px solid #E5E7EB;color:#4B5563',
  code: 'margin:0 0 12px;padding:16px 8px;border-radius:10px;background:#F3F4F6;font:700 20px/26px Menlo,Consolas,monospace;text-align:center',
  validity: 'margin:0;color:#4B5563;font-size:13px',
};

export function renderCodeMailHtml(content) {
  const htmlBlocks = [
    renderParagraph(content.greeting),
    renderParagraph(content.introduction),
    renderLink(content.action, content.url),
    renderParagraph(content.codeInstruction, STYLES.instruction),
    renderParagraph(content.code, STYLES.code),
    renderParagraph(content.validity, STYLES.validity),
  ];
  return renderMailFrame({ ...content, htmlBlocks, footerHtml: escapeHtml(content.footer) });
}

export function renderCodeMailText({
  greeting,
  introduction,
  action,
  url,
  codeInstruction,
  code,
  validity,
  footer,
}) {
  return [greeting, introduction, `${action}\n${url}`, `${codeInstruction}\n${code}`, validity, footer].join(
    '\n\n',
  );
}
