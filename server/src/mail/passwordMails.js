import { renderCodeMailHtml, renderCodeMailText } from './codeMailLayout.js';
import { ENGLISH_TEXTS } from './locales/en.js';
import { FRENCH_TEXTS } from './locales/fr.js';

const TEXTS_BY_LANGUAGE = { en: ENGLISH_TEXTS, fr: FRENCH_TEXTS };

function buildCodeMail({ user, code, url }, texts) {
  const content = { ...texts, language: user.language, code, url };
  return {
    to: { name: user.displayName, address: user.email },
    subject: texts.subject,
    html: renderCodeMailHtml(content),
    text: renderCodeMailText(content),
  };
}

export function buildInviteMail({ inviter, organization, ...invite }) {
  const texts = TEXTS_BY_LANGUAGE[invite.user.language].invite({
    recipientName: invite.user.displayName,
    inviterName: inviter.displayName,
    organizationName: organization.name,
  });
  return buildCodeMail(invite, texts);
}

export function buildResetMail(reset) {
  const texts = TEXTS_BY_LANGUAGE[reset.user.language].reset({ recipientName: reset.user.displayName });
  return buildCodeMail(reset, texts);
}
