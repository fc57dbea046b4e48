import { isIPv6 } from 'node:net';

import type { CallableRequest } from 'firebase-functions/https';

import { computeHash } from './hash';

export interface Caller {
  /** Hash of the uid or of the guest's network address; valid as a document id. */
  id: string;
  isSignedIn: boolean;
}

export function identifyCaller(request: Pick<CallableRequest, 'auth' | 'rawRequest'>): Caller {
  const identity = request.auth
    ? `user:${request.auth.uid}`
    : `guest:${getSubscriberPrefix(getClientAddress(request.rawRequest))}`;
  return {
    id: computeHash(identity, 32),
    isSignedIn: Boolean(request.auth),
  };
}

/**
 * Google's front end appends the peer address to X-Forwarded-For. Earlier entries, and therefore
 * `rawRequest.ip`, are whatever the client sent.
 */
function getClientAddress({ headers, socket }: CallableRequest['rawRequest']): string {
  const addresses = String(headers['x-forwarded-for'] ?? socket.remoteAddress).split(',');
  return addresses[addresses.length - 1].trim();
}

/** An IPv6 subscriber controls a whole /64, so its addresses count as one caller. */
function getSubscriberPrefix(address: string): string {
  const unmappedAddress = address.replace(/^::ffff:(?=\d+\.)/i, '');
  if (!isIPv6(unmappedAddress)) return unmappedAddress;

  const [head, tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const omittedGroups = Array<string>(8 - head.length - tail.length).fill('0');
  return [...head, ...omittedGroups, ...tail]
    .slice(0, 4)
    .map((group) => parseInt(group, 16))
    .join(':');
}
