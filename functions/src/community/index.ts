import type { communityOperations } from '../../../src/domain/community/operations';
import type { ServerArea } from '../core/serverArea';
import { addBlock, listBlocks, removeBlock } from './blocks';
import {
  acceptFriend,
  cancelFriendRequest,
  declineFriend,
  listFriendRequests,
  listFriends,
  removeFriend,
  requestFriend,
} from './friends';

export const communityArea: ServerArea<typeof communityOperations> = {
  handlers: {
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
  },
};
