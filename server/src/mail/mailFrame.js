import escapeHtml from 'escape-html';

// Mail clients drop style sheets and most layout rules, hence tables and inline styles.
const FONT = "font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const STYLES = {
  page: 'margin:0;padding:24px 12px;background:#F3F4F6',
  frame: `max-width:520px;margin:0 auto;table-layout:fixed;overflow-wrap:break-word;${FONT}`,
  header:
    'padding:20px 28px;border-radius:12px 12px 0 0;background:#DC2626;color:#FFFFFF;font-size:20px;font-weight:700',
  card: 'padding:28px;border-radius:0 0 12px 12px;background:#FFFFFF;color:#111827;font-size:15px;line-height:22px',
  heading: 'margin:0 0 16px;font-size:24px;line-height:30px',
  paragraph: 'margin:0 0 12px',
  button:
    'display:inline-block;margin:12px 0 0;padding:14px 24px;border-radius:12px;background:#DC2626;color:#FFFFFF;font-weight:600;text-decoration:none',
  footer: 'padding:16px 28px;color:#4B5563;font-size:13px;line-height:18px;text-align:center',
};

export function renderParagraph(text, style = STYLES.paragraph) {
  return `<p style="${style}">${escapeHtml(text)}</p>`;
}

export function renderLink(label, url, style = STYLES.button) {
  return `<a href="${escapeHtml(url)}" style="${style}">${escapeHtml(label)}</a>`;
}

/** The page around every mail. `htmlBlocks` and `footerHtml` are markup; the other values are text. */
export function renderMailFrame({ language, subject, heading, htmlBlocks, footerHtml }) {
  return `<!doctype html>
<html lang="${escapeHtml(language)}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width,initial-scale=1">
    <title>${escapeHtml(subject)}</title>
  </head>
  <body style="${STYLES.page}">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="${STYLES.frame}">
      <tr><td style="${STYLES.header}">Redlane</td></tr>
      <tr>
        <td style="${STYLES.card}">
          <h1 style="${STYLES.heading}">${escapeHtml(heading)}</h1>
          ${htmlBlocks.join('\n          ')}
        </td>
      </tr>
      <tr><td style="${STYLES.footer}">${footerHtml}</td></tr>
    </table>
  </body>
</html>`;
}
