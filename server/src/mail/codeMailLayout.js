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
    'display:inline-block;margin:12px 0 28px;padding:14px 24px;border-radius:12px;background:#DC2626;color:#FFFFFF;font-weight:600;text-decoration:none',
  instruction: 'margin:0 0 12px;padding-top:24px;border-top:1px solid #E5E7EB;color:#4B5563',
  code: 'margin:0 0 12px;padding:16px 8px;border-radius:10px;background:#F3F4F6;font:700 20px/26px Menlo,Consolas,monospace;text-align:center',
  validity: 'margin:0;color:#4B5563;font-size:13px',
  footer: 'padding:16px 28px;color:#4B5563;font-size:13px;line-height:18px;text-align:center',
};

export function renderCodeMailHtml(content) {
  const escaped = Object.fromEntries(Object.entries(content).map(([name, text]) => [name, escapeHtml(text)]));
  return `<!doctype html>
<html lang="${escaped.language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width,initial-scale=1">
    <title>${escaped.subject}</title>
  </head>
  <body style="${STYLES.page}">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="${STYLES.frame}">
      <tr><td style="${STYLES.header}">Redlane</td></tr>
      <tr>
        <td style="${STYLES.card}">
          <h1 style="${STYLES.heading}">${escaped.heading}</h1>
          <p style="${STYLES.paragraph}">${escaped.greeting}</p>
          <p style="${STYLES.paragraph}">${escaped.introduction}</p>
          <a href="${escaped.url}" style="${STYLES.button}">${escaped.action}</a>
          <p style="${STYLES.instruction}">${escaped.codeInstruction}</p>
          <p style="${STYLES.code}">${escaped.code}</p>
          <p style="${STYLES.validity}">${escaped.validity}</p>
        </td>
      </tr>
      <tr><td style="${STYLES.footer}">${escaped.footer}</td></tr>
    </table>
  </body>
</html>`;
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
