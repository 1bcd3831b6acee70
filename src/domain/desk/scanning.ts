import { sha256 } from '@noble/hashes/sha256';
import { bytesToHex } from '@noble/hashes/utils';
import { extractInvitationToken } from '../invitation/links';
import type { Guest } from '../project/collections';

export type ScanFailure = 'notInvitation' | 'unknownInvitation';
export type ScanResult = { guest: Guest } | { failure: ScanFailure };

/** Needs no network: each guest carries the hashes of their personal link tokens. */
export function matchScannedCode(text: string, guests: readonly Guest[]): ScanResult {
  const token = extractInvitationToken(text);
  if (!token) {
    return { failure: 'notInvitation' };
  }
  const hash = bytesToHex(sha256(token));
  const guest = guests.find(({ linkHashes }) => linkHashes.includes(hash));
  return guest ? { guest } : { failure: 'unknownInvitation' };
}
