import { toThreadRows } from '../../src/domain/community/comment';
import { getScore } from '../../src/domain/community/ranking';
import { canView } from '../../src/domain/community/visibility';
import { DAY_MS, HOUR_MS } from '../../src/domain/dates';

describe('getScore', () => {
  const post = { likeCount: 9, commentCount: 3, createdAt: 0 };

  test('divides likes + 2 × comments + 1 by (hours + 2) to the power of 1.5', () => {
    expect(getScore(post, 2 * HOUR_MS)).toBe(16 / 8);
  });

  test('drops to 0 only after 30 days', () => {
    expect(getScore(post, 30 * DAY_MS)).toBeGreaterThan(0);
    expect(getScore(post, 30 * DAY_MS + 1)).toBe(0);
  });
});

describe('canView', () => {
  const friend = { id: 'friend', isFriend: true, isBlocked: false };
  const content = { author: { id: 'author', status: 'active' }, audience: 'public' };

  test('shows public content of an active author', () => {
    expect(canView(friend, content)).toBe(true);
  });

  test.each([
    ['hidden by a moderator', { isHidden: true }],
    ['of a suspended author', { author: { id: 'author', status: 'suspended' } }],
    ['of an author who is being deleted', { author: { id: 'author', status: 'deleting' } }],
    ['of a deleted author', { author: null }],
  ])('refuses public content %s', (_name, changes) => {
    expect(canView(friend, { ...content, ...changes })).toBe(false);
  });
});

describe('toThreadRows', () => {
  const root = { id: 'root', ancestorIds: [] };
  const reply = { id: 'reply', ancestorIds: ['root'] };
  const nestedReply = { id: 'nestedReply', ancestorIds: ['root', 'reply'] };

  test('a collapsed comment hides and counts the replies of both levels', () => {
    expect(toThreadRows([root, reply, nestedReply], ['root'])).toMatchObject([
      { id: 'root', replyCount: 2, isCollapsed: true },
    ]);
  });

  test('a reply to a comment that is not shown moves up a level', () => {
    expect(toThreadRows([root, nestedReply], []).map(row => row.indentLevel)).toEqual([0, 1]);
  });
});
