import { getTranslator } from '..';
import { getCoupleNames, type ContentFields } from '../../domain/invitation/content';
import { getAddressedName } from '../../domain/invitation/invitation';
import type { Guest } from '../../domain/project/collections';

/** The message that carries a link. Like the card, it is Vietnamese whatever the sender's language. */
export function composeInvitationMessage(
  content: ContentFields,
  url: string,
  guest?: Guest,
): { subject: string; text: string } {
  const t = getTranslator('vi');
  // A line break in a mail subject would start another header.
  const names = getCoupleNames(content).replace(/\s+/g, ' ');
  const guestName = guest ? getAddressedName(guest) : t('card.anyGuest');
  return {
    subject: t('card.title', { names }),
    text: `${t('card.message', { names, guestName })}\n${url}`,
  };
}
