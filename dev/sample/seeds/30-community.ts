import { HOUR_MS, MINUTE_MS } from '../../../src/domain/dates';
import {
  addMarker,
  createComment,
  createGroup,
  createPage,
  createPost,
  updateUser,
} from '../community';
import { SAMPLE_POSTS, type SamplePost } from '../communityPosts';
import { makeFriends } from '../friends';
import type { SamplePeople } from '../people';
import { uploadPhoto } from '../photos';
import type { SampleData } from '../seedSampleData';

const COMMENT_INTERVAL_MS = 12 * MINUTE_MS;

export async function seedArea({ people, screens }: SampleData): Promise<void> {
  await Promise.all([seedProfiles(people), seedRelations(people)]);
  await Promise.all(SAMPLE_POSTS.map(post => seedPost(people, post)));
  await addMarker(people.quan, 'saved', {
    targetType: 'post',
    targetId: 'kinh-nghiem-dat-tiec',
    label: 'Năm điều nên hỏi trước khi cọc nhà hàng',
  });

  screens.push(
    { name: 'Feed', path: '/', person: 'quan' },
    { name: 'Discover', path: '/discover', person: 'quan' },
    { name: 'Search', path: '/search', person: 'quan' },
    { name: 'Saved', path: '/saved', person: 'quan' },
    { name: 'Profile', path: '/people/thuha', person: 'quan' },
    { name: 'ProfileOwn', path: '/people/quan', person: 'quan' },
    { name: 'ProfileRestricted', path: '/people/chau', person: 'quan' },
    { name: 'EditProfile', path: '/edit-profile', person: 'quan' },
    { name: 'Friends', path: '/friends', person: 'quan' },
    { name: 'SafetyLists', path: '/settings/safety', person: 'quan' },
    { name: 'NewPost', path: '/new-post', person: 'quan' },
    { name: 'Post', path: '/posts/tim-doi-be-trap', person: 'quan' },
    { name: 'EditPost', path: '/posts/cau-hon/edit', person: 'quan' },
    { name: 'NewGroup', path: '/new-group', person: 'quan' },
    { name: 'Group', path: '/groups/hoi-co-dau', person: 'quan' },
    { name: 'GroupPrivate', path: '/groups/hoi-chu-re', person: 'oanh' },
    { name: 'EditGroup', path: '/groups/hoi-chu-re/edit', person: 'quan' },
    { name: 'GroupMembers', path: '/groups/hoi-chu-re/members', person: 'quan' },
    { name: 'NewPage', path: '/new-page', person: 'oanh' },
    { name: 'Page', path: '/pages/moc-studio', person: 'quan' },
    { name: 'EditPage', path: '/pages/moc-studio/edit', person: 'oanh' },
    { name: 'PageAdmins', path: '/pages/moc-studio/admins', person: 'oanh' },
  );
}

async function seedProfiles({ quan, thuha, yen, oanh }: SamplePeople): Promise<void> {
  const profiles = [
    {
      account: quan,
      avatarVariant: 9,
      coverVariant: 5,
      bio: 'Kỹ sư cầu đường ở Sài Gòn. Sắp làm rể Nghệ An.',
    },
    {
      account: thuha,
      avatarVariant: 1,
      coverVariant: 0,
      bio: 'Con gái xứ Nghệ, mê hoa và những bảng kế hoạch.',
    },
    {
      account: yen,
      avatarVariant: 8,
      coverVariant: 7,
      bio: 'Phù dâu sáu lần, kinh nghiệm đầy mình.',
    },
    {
      account: oanh,
      avatarVariant: 4,
      coverVariant: 11,
      bio: 'Mười năm chụp ảnh và cắm hoa cưới.',
    },
  ];
  await Promise.all(
    profiles.map(async ({ account, avatarVariant, coverVariant, bio }) => {
      await updateUser(account, { bio, profileAudience: 'public' });
      await account.call('profile.update', {
        displayName: account.displayName,
        avatarId: await uploadPhoto(account, avatarVariant),
        coverId: await uploadPhoto(account, coverVariant),
      });
    }),
  );
}

/** These steps lock the same `socialGraphs` documents, so they run one after another. */
async function seedRelations(people: SamplePeople): Promise<void> {
  await seedFriendships(people);
  await seedGroups(people);
  await seedPages(people);
}

async function seedFriendships({
  quan,
  thuha,
  yen,
  bao,
  chau,
  dat,
  binh,
  dung,
  oanh,
}: SamplePeople): Promise<void> {
  const friendLists = [
    { account: thuha, friends: [quan, yen, bao, chau, dat, dung] },
    { account: quan, friends: [yen, bao, dat, binh] },
    { account: yen, friends: [chau, oanh] },
    { account: bao, friends: [dat] },
    { account: binh, friends: [dung] },
  ];
  for (const { account, friends } of friendLists) {
    for (const friend of friends) {
      await makeFriends(account, friend);
    }
  }
  await chau.call('friend.request', { userId: quan.id });
}

async function seedGroups({
  quan,
  thuha,
  yen,
  bao,
  chau,
  dat,
  binh,
  dung,
}: SamplePeople): Promise<void> {
  await createGroup(
    yen,
    {
      groupId: 'hoi-co-dau',
      name: 'Hội cô dâu chú rể',
      description: 'Hỏi gì cũng có người trả lời: chi phí, váy áo, tráp lễ và cả chuyện hai họ.',
      coverId: await uploadPhoto(yen, 6),
    },
    [thuha, quan, chau, dung],
  );
  await createGroup(
    dung,
    {
      groupId: 'phong-tuc-cuoi',
      name: 'Phong tục cưới ba miền',
      topic: 'ceremony',
      description: 'Dạm ngõ, ăn hỏi, xin dâu: mỗi nơi một nếp.',
      coverId: await uploadPhoto(dung, 8),
    },
    [binh, quan],
  );
  await createGroup(
    quan,
    {
      groupId: 'hoi-chu-re',
      name: 'Đội bê tráp nhà trai',
      topic: 'entertainment',
      privacy: 'private',
      description: 'Lịch tập, đồng phục và các tiết mục bí mật.',
    },
    [bao, dat],
  );
}

async function seedPages({ oanh, quan, thuha, yen, chau }: SamplePeople): Promise<void> {
  await createPage(
    oanh,
    {
      pageId: 'moc-studio',
      name: 'Mộc Studio',
      isVendor: true,
      description: 'Ảnh cưới tự nhiên ở Sài Gòn, Đà Lạt và Hội An.',
      coverId: await uploadPhoto(oanh, 12),
    },
    [quan, thuha, yen],
  );
  await createPage(
    oanh,
    {
      pageId: 'tiem-hoa-nang',
      name: 'Tiệm hoa Nắng',
      topic: 'decoration',
      isVendor: true,
      description: 'Cổng hoa, bàn gia tiên và hoa cầm tay.',
      coverId: await uploadPhoto(oanh, 10),
    },
    [thuha, chau],
  );
}

async function seedPost(
  people: SamplePeople,
  { author, ageHours, photoVariants = [], likers = [], threads = [], ...fields }: SamplePost,
): Promise<void> {
  const createdAt = Date.now() - ageHours * HOUR_MS;
  const mediaIds = await Promise.all(
    photoVariants.map(variant => uploadPhoto(people[author], variant)),
  );
  const postId = await createPost(people[author], { ...fields, mediaIds }, { now: createdAt });

  for (const liker of likers) {
    await people[liker].call('post.setLike', { postId, isLiked: true });
  }
  let now = createdAt;
  for (const thread of threads) {
    let repliedToId: string | null = null;
    for (const [commenter, text] of thread) {
      now += COMMENT_INTERVAL_MS;
      repliedToId = await createComment(people[commenter], postId, { text, repliedToId }, { now });
    }
  }
}
