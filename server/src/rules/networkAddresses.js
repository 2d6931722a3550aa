import ipaddr from 'ipaddr.js';

// ipaddr.js also calls the unallocated IPv6 ranges unicast, and they include IPv4-compatible addresses.
const GLOBAL_IPV6_RANGE = ipaddr.parseCIDR('2000::/3');

/** Parses an address or a CIDR range to `[address, prefixLength]`. Throws on any other text. */
export function parseAddressRange(text) {
  if (text.includes('/')) return ipaddr.parseCIDR(text);
  const address = ipaddr.parse(text);
  return [address, address.toByteArray().length * 8];
}

function isInRange(address, range) {
  return address.kind() === range[0].kind() && address.match(range);
}

function isPublicAddress(address) {
  return (
    address.range() === 'unicast' && (address.kind() === 'ipv4' || isInRange(address, GLOBAL_IPV6_RANGE))
  );
}

/** True for a public address, and for one in `allowedRanges`. An IPv4-mapped address is never public. */
export function isAddressAllowed(addressText, allowedRanges) {
  const address = ipaddr.parse(addressText);
  return isPublicAddress(address) || allowedRanges.some((range) => isInRange(address, range));
}
