import { LIMITS } from '../schemas/limits.js';

function truncateLabel(label) {
  if (label.length <= LIMITS.maxNameLength) return label;
  // The cut may fall inside a surrogate pair.
  return `${label.slice(0, LIMITS.maxNameLength - 1).replace(/\p{Surrogate}$/u, '')}…`;
}

/** An item of GET /geocode. */
export function buildResult(kind, primaryText, secondaryText, { lat, lng }) {
  const label = truncateLabel([primaryText, secondaryText].filter(Boolean).join(', '));
  return { kind, label, primaryText, secondaryText, lat, lng };
}

export function buildSavedResult(savedAddress) {
  const { name, address } = savedAddress;
  return buildResult('saved', name, address === name ? '' : address, savedAddress);
}

/** Splits the address at the first comma that follows a letter, so that `12, rue X` and coordinates stay whole. */
export function buildRecentResult(recentAddress) {
  const { address } = recentAddress;
  const [, primaryText = address, secondaryText = ''] = /^(\P{L}*\p{L}[^,]*), (.+)$/u.exec(address) ?? [];
  return buildResult('recent', primaryText, secondaryText, recentAddress);
}
