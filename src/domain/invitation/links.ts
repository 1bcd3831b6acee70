import { z } from 'zod';

const LINK_PATTERN = /^(?:https?:\/\/[^/]+\/|haiho:\/\/)i\/([A-Za-z0-9]{20})(?:[/?#]|$)/;

export const linkTokenSchema = z.string().regex(/^[A-Za-z0-9]{20}$/);

export function getInvitationPath(token: string): string {
  return `/i/${token}`;
}

export function getInvitationUrl(siteUrl: string, token: string): string {
  return `${siteUrl}${getInvitationPath(token)}`;
}

/** Returns the token of a site link or a `haiho://` link, or null when `link` is neither. */
export function extractInvitationToken(link: string): string | null {
  return LINK_PATTERN.exec(link.trim())?.[1] ?? null;
}
