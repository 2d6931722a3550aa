/** The API's status `invited` covers every user without a password, also one who was imported without an invite. */
export function getUserBadgeStatus({ status, isInviteDeferred }) {
  return status === 'invited' && isInviteDeferred ? 'not_invited' : status;
}
