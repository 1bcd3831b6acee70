import { AppError } from '../../../src/domain/errors';
import { getUser, getUsers, toUserSummary } from '../account/users';
import type { Handler } from '../core/serverArea';
import { endFriendship } from './friends';
import { getGraphPair } from './relations';
import { addEdge, getSocialGraph, removeEdge } from './socialGraph';

/** Lists only the caller's own blocks, latest first. Nobody learns who has blocked them. */
export const listBlocks: Handler<'block.list'> = async context => {
  const { blockedIds } = await getSocialGraph(context, context.user.id);
  const users = await getUsers(context, blockedIds);
  return Promise.all(
    [...users.values()].reverse().map(user => toUserSummary(context, { ...user, avatar: null })),
  );
};

export const addBlock: Handler<'block.add'> = async (context, { userId }) => {
  if (userId === context.user.id) {
    throw new AppError('invalidInput', { field: 'userId' });
  }
  if (!(await getUser(context, userId))) {
    throw new AppError('notFound');
  }
  await context.db.runTransaction(async transaction => {
    const [graph, otherGraph] = await getGraphPair(context, context.user.id, userId, transaction);
    endFriendship(context, transaction, graph, otherGraph);
    addEdge(context, transaction, graph, 'blockedIds', userId);
  });
};

export const removeBlock: Handler<'block.remove'> = (context, { userId }) =>
  context.db.runTransaction(async transaction => {
    const graph = await getSocialGraph(context, context.user.id, transaction);
    removeEdge(context, transaction, graph, 'blockedIds', userId);
  });
