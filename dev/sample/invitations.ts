import { createServerContext } from '../serverContext';
import type { ServerContext } from '../../functions/src/core/context';
import { invitationSite } from '../../functions/src/invitation/site/invitationSite';
import { createId } from '../../src/domain/ids';
import type { ContentFields } from '../../src/domain/invitation/content';
import type { Answer } from '../../src/domain/invitation/reply';
import type { OperationInput } from '../../src/domain/operations';
import type { Account } from './accounts';

/** The people, numbers and accounts are made up. */
export const SAMPLE_CONTENT = {
  groom: {
    shortName: 'Minh Quân',
    fullName: 'Nguyễn Minh Quân',
    birthOrder: 'eldest',
    father: 'Ông Nguyễn Văn An',
    mother: 'Bà Trần Thị Bình',
    address: '25 Phan Xích Long, Cầu Kiệu, TP. Hồ Chí Minh',
    phone: '090 000 0001',
  },
  bride: {
    shortName: 'Thu Hà',
    fullName: 'Lê Thu Hà',
    birthOrder: 'youngest',
    father: 'Ông Lê Văn Cường',
    mother: 'Bà Phạm Thị Dung',
    address: 'Xóm 5, xã Kim Liên, Nghệ An',
    phone: '090 000 0002',
  },
  story:
    'Chúng mình gặp nhau trên chuyến tàu Tết từ Sài Gòn ra Vinh, khi Quân ngồi nhầm ghế của Hà. Ba mươi tiếng sau, cả hai vẫn chưa hết chuyện để kể.\nSáu mùa Tết đã qua. Năm nay, chúng mình mua vé về chung một nhà.',
  giftMode: 'bank',
  giftAccounts: [
    { side: 'groom', bankBin: '970436', account: '0000123456', holderName: 'NGUYEN MINH QUAN' },
    { side: 'bride', bankBin: '970407', account: '00009876543210', holderName: 'LE THU HA' },
  ],
} satisfies Partial<ContentFields>;

/** Saves `draft`, publishes it and resolves to the general link. */
export async function publishInvitation(
  owner: Account,
  draft: OperationInput<'invitation.saveDraft'>,
): Promise<string> {
  await owner.call('invitation.saveDraft', draft);
  return (await owner.call('invitation.publish', { projectId: draft.projectId })).url;
}

/** Serves a request to the public site in this process. */
export async function requestSite(
  url: string,
  init?: RequestInit,
  overrides?: Partial<ServerContext>,
): Promise<Response> {
  return invitationSite.request(url, init, createServerContext(overrides));
}

/** Posts a form as a browser would. Without a `deviceId` among `values`, it comes from a new device. */
export function postForm(
  url: string,
  values: Record<string, string>,
  overrides?: Partial<ServerContext>,
): Promise<Response> {
  return requestSite(
    url,
    { method: 'POST', body: new URLSearchParams({ deviceId: createId(), ...values }) },
    overrides,
  );
}

export function toAnswerValues({ ceremonyId, rsvp, headcount }: Answer): Record<string, string> {
  return { [`rsvp-${ceremonyId}`]: rsvp, [`headcount-${ceremonyId}`]: String(headcount) };
}
