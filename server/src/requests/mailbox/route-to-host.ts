import ipaddr from 'ipaddr.js';

import { Problem } from '@berlina/domain/core/problem';

const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

function isPublic(address: string): boolean {
  const parsed = ipaddr.process(address);
  return parsed.range() === 'unicast' && (parsed.kind() === 'ipv4' || parsed.match(GLOBAL_IPV6));
}

interface Network {
  /** This machine's addresses, which may be public ones. */
  ownAddresses: string[];
  allowsPrivate: boolean;
}

/** Which of a host's addresses to call. Only a private host that the operator has allowed may go without TLS. */
export function routeToHost(
  addresses: string[],
  { ownAddresses, allowsPrivate }: Network,
): { address: string; requiresTls: boolean } {
  const isOutside = (address: string): boolean =>
    isPublic(address) && !ownAddresses.includes(ipaddr.process(address).toString());
  const address = addresses.find((found) => ipaddr.IPv4.isValid(found)) ?? addresses[0];

  if (!address) throw new Problem('mailbox_unreachable', { field: 'host' });
  if (!allowsPrivate && !addresses.every(isOutside)) throw new Problem('mailbox_host_private', { field: 'host' });
  return { address, requiresTls: isOutside(address) };
}
