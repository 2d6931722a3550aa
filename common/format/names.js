function splitWords(displayName) {
  return displayName.trim().split(/\s+/);
}

export function getFirstName(displayName) {
  return splitWords(displayName)[0];
}

/** The first letters of the first and last word. */
export function getInitials(displayName) {
  const words = splitWords(displayName);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

export function formatReservationNumber({ number }) {
  return `R-${number}`;
}

export function formatVehicleName({ make, model }) {
  return `${make} ${model}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Drops the last part of two addresses when it is the same, usually the town, so that the rest fits on a line. */
export function omitSharedLocality(addresses) {
  const [firstParts, secondParts] = addresses.map((address) => address.split(', '));
  const isShared =
    firstParts.length > 1 && secondParts.length > 1 && firstParts.at(-1) === secondParts.at(-1);
  return isShared ? [firstParts, secondParts].map((parts) => parts.slice(0, -1).join(', ')) : addresses;
}

/** Teatro Solís → Hospital Pasteur */
export function formatRoute({ pickupAddress, destAddress }) {
  return omitSharedLocality([pickupAddress, destAddress]).join(' → ');
}

/** Who made an event's change: "Ana", "Ana, through the key Payroll", or the app's name for an automatic one. */
export function formatActorName(t, { actorName, apiKeyName }) {
  if (apiKeyName) return t('activity.throughKey', { name: actorName, keyName: apiKeyName });
  return actorName ?? t('appName');
}

/** For a text that starts a line, such as a French day or "about 8 min". */
export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Keeps a figure and its unit on one line. */
export function preventLineBreaks(text) {
  return text.replaceAll(' ', '\u00A0');
}
