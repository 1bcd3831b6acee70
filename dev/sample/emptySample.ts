import { createId } from '../../src/domain/ids';
import { getWeddingAlbum } from '../../src/domain/media/album';
import { createAccount, type Account } from './accounts';
import { enableDating } from './chats';
import { createGroup, createPage } from './community';
import { makeFriends } from './friends';
import { publishInvitation, SAMPLE_CONTENT } from './invitations';
import { createVendor } from './marketplace';
import { createProject } from './projects';
import { createSpace } from './spaces';

type ScreenPaths = Record<string, string>;

export type EmptySample = {
  /** `person` is the username of the account that opens `path`. */
  screens: { name: string; path: string; person: string }[];
  /** Deletes the accounts with everything that they own. */
  deleteAccounts(): Promise<void>;
};

const NEW_ACCOUNT_PATHS: ScreenPaths = {
  Feed: '/',
  ComparePackages: '/compare',
  Projects: '/projects',
  Chats: '/chats',
  Me: '/me',
  Notifications: '/notifications',
  Friends: '/friends',
  Saved: '/saved',
  SafetyLists: '/settings/safety',
  MyAlbums: '/albums',
  NewChat: '/new-chat',
  NewIntroduction: '/dating/introduce',
  DatingProfile: '/dating/profile',
  SpaceInvitation: '/space',
};

/** Creates temporary accounts whose screens are empty. Each screen's name starts with `Empty`. */
export async function seedEmptySample(): Promise<EmptySample> {
  const accounts = await Promise.all([
    createAccount({ displayName: 'Đỗ Khánh Linh' }),
    createAccount({ displayName: 'Trịnh Hoàng Nam' }),
    createAccount({ displayName: 'Vũ Ngọc Mai' }),
  ]);
  const [newUser, groom, bride] = accounts;
  await makeFriends(groom, bride);

  return {
    screens: [
      ...toScreens(newUser, { ...NEW_ACCOUNT_PATHS, OwnProfile: `/people/${newUser.id}` }),
      ...toScreens(groom, await seedProject(groom)),
      ...toScreens(groom, await seedCommunity(groom, bride)),
      ...toScreens(bride, await seedPublishedProjects(bride)),
    ],
    async deleteAccounts() {
      for (const account of accounts) {
        await account.call('account.delete', {}, { now: account.caller.signedInAt });
      }
    },
  };
}

function toScreens({ username }: Account, paths: ScreenPaths): EmptySample['screens'] {
  return Object.entries(paths).map(([name, path]) => ({
    name: `Empty${name}`,
    path,
    person: username,
  }));
}

async function seedProject(owner: Account): Promise<ScreenPaths> {
  const { projectId, receptionId } = await createProject(owner, { title: 'Hoàng Nam & Ngọc Mai' });
  const projectPath = `/projects/${projectId}`;
  return {
    ProjectHome: projectPath,
    Tasks: `${projectPath}/tasks`,
    Ceremonies: `${projectPath}/ceremonies`,
    Guests: `${projectPath}/guests`,
    Seating: `${projectPath}/seating`,
    AutoSeating: `${projectPath}/seating/${receptionId}/auto`,
    Budget: `${projectPath}/budget`,
    Members: `${projectPath}/members`,
    InvitationHome: `${projectPath}/invitation`,
    InvitationBuilder: `${projectPath}/invitation/edit`,
    Desk: `${projectPath}/desk`,
    GiftLedger: `${projectPath}/gifts`,
    RecordGifts: `${projectPath}/gift-entry`,
    ProjectAlbums: `${projectPath}/albums`,
    ReviewUploads: `/albums/${getWeddingAlbum(projectId).id}/review`,
  };
}

async function seedPublishedProjects(owner: Account): Promise<ScreenPaths> {
  const { projectId } = await createProject(owner);
  const { groom, bride } = SAMPLE_CONTENT;
  await publishInvitation(owner, { projectId, fields: { groom, bride } });
  const pastProject = await createProject(owner, { weddingDate: '2024-11-20' });
  const invitationPath = `/projects/${projectId}/invitation`;
  return {
    PublishedInvitationHome: invitationPath,
    InvitationReplies: `${invitationPath}/replies`,
    InvitationWishes: `${invitationPath}/wishes`,
    SendInvitations: `${invitationPath}/send`,
    Keepsake: `/projects/${pastProject.projectId}`,
  };
}

async function seedCommunity(owner: Account, friend: Account): Promise<ScreenPaths> {
  const groupId = await createGroup(owner, { name: 'Bạn cấp ba của Nam', privacy: 'private' });
  const pageId = await createPage(owner, { name: 'Chuyện cưới xứ Huế' });
  const vendorId = await createVendor(owner, { name: 'Nam Studio' });
  const { conversationId } = await owner.call('chat.openDirect', { userId: friend.id });
  const albumId = createId();
  await owner.call('album.save', {
    albumId,
    ownerType: 'user',
    ownerId: owner.id,
    title: 'Tết ở quê',
  });
  await createSpace(owner, friend);
  await enableDating(owner);
  return {
    Profile: `/people/${friend.id}`,
    Group: `/groups/${groupId}`,
    GroupMembers: `/groups/${groupId}/members`,
    Page: `/pages/${pageId}`,
    PageAdmins: `/pages/${pageId}/admins`,
    VendorPage: `/pages/${vendorId}`,
    QuoteInbox: `/pages/${vendorId}/quotes`,
    Chat: `/chats/${conversationId}`,
    Album: `/albums/${albumId}`,
    Space: '/space',
    Dating: '/dating',
  };
}
