import { MINUTE_MS } from '../../../src/domain/dates';
import { createId } from '../../../src/domain/ids';
import type { Account } from '../accounts';
import { acceptIntroduction, enableDating, introducePeople, sendText } from '../chats';
import { makeFriends } from '../friends';
import { uploadPhoto } from '../photos';
import type { SampleData } from '../seedSampleData';

export async function seedArea(sample: SampleData): Promise<void> {
  const { quan, thuha, binh, dung, yen, bao, chau, dat } = sample.people;
  const friendships = [
    [quan, binh],
    [quan, dung],
    ...[quan, yen, bao, chau, dat].map(friend => [thuha, friend]),
  ] as [Account, Account][];
  for (const [first, second] of friendships) {
    await makeFriends(first, second);
  }
  await Promise.all([seedChats(sample), seedMatchmaking(sample)]);
}

async function seedChats({
  people: { quan, thuha, binh, dung },
  screens,
}: SampleData): Promise<void> {
  const group = await quan.call('chat.createGroup', {
    groupId: 'family',
    title: 'Hai họ lo cưới',
    inviteeIds: [thuha.id, binh.id, dung.id],
  });
  for (const invitee of [thuha, binh, dung]) {
    await invitee.call('chat.acceptInvitation', group);
  }
  await sendDialogue(group.conversationId, [
    [binh, 'Bên nhà trai chốt 36 bàn rồi nhé bà thông gia.'],
    [dung, 'Dạ, ngoài Nghệ An em đặt 40 mâm. Họ mình ra bao nhiêu người để em lo chỗ nghỉ ạ?'],
    [quan, 'Dạ đoàn nhà con 18 người mẹ ạ.'],
    [thuha, 'Con cập nhật danh sách khách rồi, hai mẹ xem giúp con nha.'],
  ]);

  const direct = await quan.call('chat.openDirect', { userId: thuha.id });
  await sendDialogue(direct.conversationId, [
    [thuha, 'Anh ơi, chiều nay 4 giờ thử áo dài nha.'],
    [quan, 'Anh nhớ mà. Xong mình ghé nhà hàng chốt thực đơn luôn nhé?'],
    [thuha, 'Dạ được.'],
  ]);
  await thuha.call('chat.sendMessage', {
    ...direct,
    messageId: createId(),
    text: 'Cổng hoa kiểu này được không anh?',
    mediaIds: [await uploadPhoto(thuha, 1)],
  });

  const paths = {
    Chats: '/chats',
    Chat: `/chats/${direct.conversationId}`,
    GroupChat: `/chats/${group.conversationId}`,
    ChatDetails: `/chats/${group.conversationId}/details`,
    NewChat: '/new-chat',
    NewGroupChat: '/new-chat/group',
  };
  Object.entries(paths).forEach(([name, path]) => screens.push({ name, path, person: 'quan' }));
}

async function seedMatchmaking({
  people: { thuha, yen, bao, chau, dat },
  screens,
}: SampleData): Promise<void> {
  const profiles: [Account, string][] = [
    [bao, 'Kỹ sư xây dựng, quê Quảng Ngãi. Cuối tuần đạp xe và nấu mì Quảng.'],
    [chau, 'Cô giáo tiểu học ở Gò Vấp. Mê sách, mê mèo, mong gặp người chân thành.'],
    [dat, 'Dược sĩ, ít nói nhưng biết nghe. Thích leo núi.'],
    [yen, 'Làm thiết kế nội thất. Thích cà phê sáng và những chuyến đi ngắn.'],
  ];
  await Promise.all(
    profiles.map(async ([account, about], index) =>
      enableDating(account, { about, mediaIds: [await uploadPhoto(account, index * 3 + 1)] }),
    ),
  );

  await introducePeople(thuha, [bao, chau], 'Hai bạn đều hiền và mê nấu ăn, nói chuyện thử nha!');
  const introductionId = await introducePeople(thuha, [dat, chau]);
  await acceptIntroduction(dat, introductionId);
  const conversationId = String(await acceptIntroduction(chau, introductionId));
  await sendDialogue(conversationId, [
    [dat, 'Chào Châu, Hà kể về bạn nhiều lắm.'],
    [chau, 'Chào anh Đạt! Mong là Hà chỉ kể chuyện tốt thôi.'],
  ]);

  screens.push(
    { name: 'Dating', path: '/dating', person: 'bao' },
    { name: 'DatingOff', path: '/dating', person: 'quan' },
    { name: 'DatingProfile', path: '/dating/profile', person: 'bao' },
    { name: 'NewIntroduction', path: '/dating/introduce', person: 'thuha' },
    { name: 'MatchChat', path: `/chats/${conversationId}`, person: 'dat' },
  );
}

async function sendDialogue(conversationId: string, lines: [Account, string][]): Promise<void> {
  for (const [index, [sender, text]] of lines.entries()) {
    await sendText(
      sender,
      conversationId,
      text,
      Date.now() - (lines.length - index) * 4 * MINUTE_MS,
    );
  }
}
