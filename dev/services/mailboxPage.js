import { requireServerPackage } from '../environment/serverPackages.js';

const escapeHtml = requireServerPackage('escape-html');

const STYLES = `
  body { margin: 0; height: 100vh; display: grid; grid-template: auto 1fr / minmax(0, 22rem) 1fr;
    font: 14px/20px system-ui, sans-serif; color: #111827; background: #f3f4f6 }
  header { grid-column: 1 / -1; display: flex; justify-content: space-between; align-items: center;
    padding: 16px 24px; background: #b91c1c; color: #fff }
  h1, h2, p { margin: 0 } h1, h2 { font-size: 18px } a { color: inherit }
  nav { overflow: auto; background: #fff; border-right: 1px solid #e5e7eb }
  nav a { display: grid; padding: 12px 24px; border-bottom: 1px solid #e5e7eb; text-decoration: none;
    overflow-wrap: anywhere }
  nav a[aria-current] { background: #fef2f2 } small { color: #4b5563 }
  main { display: flex; flex-direction: column; gap: 8px; padding: 24px; overflow: auto }
  iframe, pre { flex: 1; margin: 0; border: 1px solid #e5e7eb; border-radius: 12px; background: #fff }
  pre { padding: 16px; white-space: pre-wrap }`;

function renderEnvelope({ to, receivedAt }) {
  return `<small>${escapeHtml(to)} · ${receivedAt.toLocaleTimeString('en-GB')}</small>`;
}

function renderMailLink(mail, isSelected) {
  return `<a href="/?id=${mail.id}" ${isSelected ? 'aria-current="page"' : ''}>
    <strong>${escapeHtml(mail.subject)}</strong>${renderEnvelope(mail)}</a>`;
}

// The sandbox runs no script of the mail, and lets its links open in a new tab.
function renderMailBody({ html, text }) {
  if (!html) return `<pre>${escapeHtml(text)}</pre>`;
  return `<iframe title="Mail" sandbox="allow-popups allow-popups-to-escape-sandbox"
    srcdoc="${escapeHtml(`${html}<base target="_blank">`)}"></iframe>`;
}

function renderMail(mail) {
  if (!mail) return '<p>No mail yet. Invite a user or reset a password, then refresh.</p>';
  return `<h2>${escapeHtml(mail.subject)}</h2>${renderEnvelope(mail)}${renderMailBody(mail)}`;
}

/** Lists `mails` beside the one with `selectedId`, or the first one. */
export function renderMailboxPage(mails, selectedId) {
  const selectedMail = mails.find((mail) => mail.id === selectedId) ?? mails[0];
  return `<!doctype html>
    <html lang="en">
    <meta charset="utf-8"><title>Redlane mailbox</title><style>${STYLES}</style>
    <header><h1>Redlane mailbox</h1><a href="/">Refresh</a></header>
    <nav>${mails.map((mail) => renderMailLink(mail, mail === selectedMail)).join('')}</nav>
    <main>${renderMail(selectedMail)}</main>
    </html>`;
}
