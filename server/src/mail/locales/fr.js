export const FRENCH_TEXTS = {
  invite: ({ recipientName, inviterName, organizationName }) => ({
    subject: `${inviterName} vous invite à rejoindre ${organizationName} sur Redlane`,
    heading: `Rejoignez ${organizationName}`,
    greeting: `Bonjour ${recipientName},`,
    introduction: `${inviterName} vous invite sur Redlane, où ${organizationName} réserve et suit ses trajets. Choisissez un mot de passe pour commencer.`,
    action: 'Accepter l’invitation',
    codeInstruction:
      'Sur votre téléphone\u00a0? Ouvrez Redlane, touchez «\u00a0Saisir mon code\u00a0» et saisissez ce code\u00a0:',
    validity: 'Le lien et le code sont à usage unique et valables 7 jours.',
    footer: 'Si vous n’attendiez pas cette invitation, vous pouvez l’ignorer.',
  }),
  reset: ({ recipientName }) => ({
    subject: 'Réinitialisez votre mot de passe Redlane',
    heading: 'Réinitialisez votre mot de passe',
    greeting: `Bonjour ${recipientName},`,
    introduction: 'Nous avons reçu une demande de réinitialisation du mot de passe de votre compte Redlane.',
    action: 'Choisir un nouveau mot de passe',
    codeInstruction: 'Sur votre téléphone\u00a0? Saisissez ce code dans Redlane\u00a0:',
    validity: 'Le lien et le code sont à usage unique et valables 1 heure.',
    footer: 'Si vous n’avez rien demandé, ignorez cet e-mail. Votre mot de passe reste le même.',
  }),
};
