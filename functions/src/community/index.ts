import type { communityOperations } from '../../../src/domain/community/operations';
import type { ServerArea } from '../core/serverArea';
import { addBlock, listBlocks, removeBlock } from './blocks';
import { listChannelBlocks, setChannelBlock } from './channels/channelBlocks';
import {
  approveMember,
  joinGroup,
  leaveGroup,
  listMembers,
  removeMember,
  setGroupAdmin,
} from './channels/groupMembers';
import { deleteGroup, getGroup, listGroups, listMyGroups, saveGroup } from './channels/groups';
import {
  deletePage,
  getPage,
  listMyPages,
  listPageAdmins,
  listPages,
  savePage,
  setPageAdmin,
  setPageFollow,
} from './channels/pages';
import { listComments } from './comments/readComments';
import { createComment, deleteComment, updateComment } from './comments/writeComments';
import {
  acceptFriend,
  cancelFriendRequest,
  declineFriend,
  listFriendRequests,
  listFriends,
  removeFriend,
  requestFriend,
} from './friends';
import { listFeed } from './feed/listFeed';
import { setLike } from './posts/likes';
import { getPost, listPosts, listSavedPosts } from './posts/readPosts';
import { rescorePosts } from './feed/scores';
import { createPost, deletePost, updatePost } from './posts/writePosts';
import { getProfile, searchPeople } from './profiles';
import { reportTargets } from './reportTargets';
import { updateProfile } from './updateProfile';
import { deleteUserData, exportUserData } from './userData';

export const communityArea: ServerArea<typeof communityOperations> = {
  handlers: {
    'profile.get': getProfile,
    'profile.search': searchPeople,
    'profile.update': updateProfile,
    'friend.list': listFriends,
    'friend.listRequests': listFriendRequests,
    'friend.request': requestFriend,
    'friend.accept': acceptFriend,
    'friend.decline': declineFriend,
    'friend.cancel': cancelFriendRequest,
    'friend.remove': removeFriend,
    'block.list': listBlocks,
    'block.add': addBlock,
    'block.remove': removeBlock,

    'feed.list': listFeed,
    'saved.listPosts': listSavedPosts,
    'post.list': listPosts,
    'post.get': getPost,
    'post.create': createPost,
    'post.update': updatePost,
    'post.delete': deletePost,
    'post.setLike': setLike,
    'comment.list': listComments,
    'comment.create': createComment,
    'comment.update': updateComment,
    'comment.delete': deleteComment,

    'group.list': listGroups,
    'group.listMine': listMyGroups,
    'group.get': getGroup,
    'group.save': saveGroup,
    'group.delete': deleteGroup,
    'group.join': joinGroup,
    'group.leave': leaveGroup,
    'group.listMembers': listMembers,
    'group.approveMember': approveMember,
    'group.removeMember': removeMember,
    'group.setAdmin': setGroupAdmin,
    'page.list': listPages,
    'page.listMine': listMyPages,
    'page.get': getPage,
    'page.save': savePage,
    'page.delete': deletePage,
    'page.setFollow': setPageFollow,
    'page.listAdmins': listPageAdmins,
    'page.setAdmin': setPageAdmin,
    'channelBlock.list': listChannelBlocks,
    'channelBlock.set': setChannelBlock,
  },
  hourlyJobs: [rescorePosts],
  reportTargets,
  exportUserData,
  deleteUserData,
};
