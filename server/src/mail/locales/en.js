export const ENGLISH_TEXTS = {
  invite: ({ recipientName, inviterName, organizationName }) => ({
    subject: `${inviterName} invited you to ${organizationName} on Redlane`,
    heading: `Join ${organizationName}`,
    greeting: `Hello ${recipientName},`,
    introduction: `${inviterName} invited you to Redlane, where ${organizationName} books and follows its trips. Choose a password to get started.`,
    action: 'Accept the invite',
    codeInstruction: 'On your phone? Open Redlane, tap “Enter invite code” and type this code:',
    validity: 'The link and the code work once, for 7 days.',
    footer: 'If you weren’t expecting this invite, you can ignore it.',
  }),
  reset: ({ recipientName }) => ({
    subject: 'Reset your Redlane password',
    heading: 'Reset your password',
    greeting: `Hello ${recipientName},`,
    introduction: 'We received a request to reset the password of your Redlane account.',
    action: 'Choose a new password',
    codeInstruction: 'On your phone? Type this code in Redlane:',
    validity: 'The link and the code work once, for 1 hour.',
    footer: 'If you didn’t ask for this, ignore this e-mail. Your password stays the same.',
  }),
};
