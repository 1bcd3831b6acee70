import { createAccount } from '../../../dev/sample/accounts';
import {
  addMember,
  createProject,
  readEntities,
  sendMutations,
} from '../../../dev/sample/projects';
import { createServerContext } from '../../../dev/serverContext';
import { planningHooks } from '../../../functions/src/planning/hooks';
import { getProject } from '../../../functions/src/project/access';
import { DAY_MS } from '../../../src/domain/dates';
import { buildCreate, buildUpdate } from '../../../src/domain/edits/mutations';
import { createId } from '../../../src/domain/ids';
import { listNotifications } from '../../support/storedData';

let owner, relative, projectId, invitationId, invitation;

beforeEach(async () => {
  [owner, relative] = await Promise.all([createAccount(), createAccount()]);
  ({ projectId } = await createProject(owner));
  invitationId = createId();
  invitation = { projectId, invitationId, role: 'editor', hasMoneyGrant: true };
});

const getMembers = async () => (await getProject(createServerContext(), projectId)).members;
const inviteRelative = overrides =>
  owner.call('memberInvitation.send', { ...invitation, username: relative.username, ...overrides });
const createLink = overrides =>
  owner.call('memberInvitation.createLink', { ...invitation, ...overrides });
const acceptInvitation = (account, overrides) =>
  account.call('memberInvitation.accept', { invitationId }, overrides);
const isInvitationStored = async () =>
  (await createServerContext().db.doc(`memberInvitations/${invitationId}`).get()).exists;

describe('an invitation by username', () => {
  test('grants its access once it is accepted', async () => {
    await inviteRelative();
    expect(await getMembers()).not.toHaveProperty(relative.id);

    await acceptInvitation(relative);

    expect((await getMembers())[relative.id]).toMatchObject({
      role: 'editor',
      hasMoneyGrant: true,
      invitedBy: owner.id,
    });
  });

  test('notifies the invitee once although it is retried', async () => {
    await inviteRelative();
    await inviteRelative();

    expect(await listNotifications(relative, 'projectInvitation')).toMatchObject([
      { link: `/join/${invitationId}`, eventCount: 1 },
    ]);
  });

  test('replaces an earlier one', async () => {
    await inviteRelative();
    await inviteRelative({ invitationId: createId(), role: 'viewer' });

    expect(await relative.call('memberInvitation.listReceived', {})).toMatchObject([
      { role: 'viewer' },
    ]);
  });

  test('ends when it is declined', async () => {
    await inviteRelative();
    await relative.call('memberInvitation.decline', { invitationId });

    expect(await owner.call('memberInvitation.listSent', { projectId })).toEqual([]);
  });

  test('is unusable for another user', async () => {
    const stranger = await createAccount();
    await inviteRelative();

    expect(await stranger.call('memberInvitation.get', { invitationId })).toBeNull();
    await expect(acceptInvitation(stranger)).rejects.toThrow('memberInvitationExpired');
  });

  test('is refused for an unknown username', async () => {
    await expect(inviteRelative({ username: 'nobody' })).rejects.toThrow('inviteeNotFound');
  });
});

describe('an invitation link', () => {
  test('admits only one person', async () => {
    await createLink();
    await acceptInvitation(relative);

    await expect(acceptInvitation(await createAccount())).rejects.toThrow(
      'memberInvitationExpired',
    );
  });

  test('does not readmit a removed member', async () => {
    await createLink();
    await acceptInvitation(relative);
    await owner.call('projectMember.remove', { projectId, userId: relative.id });

    await expect(acceptInvitation(relative)).rejects.toThrow('memberInvitationExpired');
  });

  test('does not change the role of the owner who opens it', async () => {
    await createLink();
    await acceptInvitation(owner);

    expect((await getMembers())[owner.id].role).toBe('owner');
  });

  test('expires after 7 days', async () => {
    await createLink();

    await expect(acceptInvitation(relative, { now: Date.now() + 7 * DAY_MS })).rejects.toThrow(
      'memberInvitationExpired',
    );
  });

  test('can be revoked', async () => {
    await createLink();
    await owner.call('memberInvitation.revoke', { projectId, invitationId });

    await expect(acceptInvitation(relative)).rejects.toThrow('memberInvitationExpired');
  });

  test('ends when its inviter is removed', async () => {
    await addMember(projectId, relative, 'partner');
    await relative.call('memberInvitation.createLink', invitation);
    await owner.call('projectMember.remove', { projectId, userId: relative.id });

    await expect(acceptInvitation(relative)).rejects.toThrow('memberInvitationExpired');
  });

  test('cannot grant the partner role', async () => {
    await expect(createLink({ role: 'partner' })).rejects.toThrow('forbidden');
  });

  test('is deleted by the hourly job once it has expired', async () => {
    await createLink();
    await planningHooks.hourlyJobs[0](createServerContext({ now: Date.now() + 8 * DAY_MS }));

    expect(await isInvitationStored()).toBe(false);
  });

  test('is deleted with its project', async () => {
    await createLink();
    await owner.call('project.delete', { projectId });

    expect(await isInvitationStored()).toBe(false);
  });
});

describe('the partner', () => {
  beforeEach(() => addMember(projectId, relative, 'partner'));

  test('cannot remove the owner', async () => {
    await expect(
      relative.call('projectMember.remove', { projectId, userId: owner.id }),
    ).rejects.toThrow('forbidden');
  });

  test('cannot demote the owner', async () => {
    await expect(
      relative.call('projectMember.update', {
        projectId,
        userId: owner.id,
        role: 'viewer',
        hasMoneyGrant: false,
      }),
    ).rejects.toThrow('forbidden');
  });

  test('is the only one', async () => {
    await expect(inviteRelative({ role: 'partner', username: 'someone' })).rejects.toThrow(
      'partnerExists',
    );
  });
});

test('the owner cannot leave', async () => {
  await expect(owner.call('projectMember.remove', { projectId, userId: owner.id })).rejects.toThrow(
    'forbidden',
  );
});

describe('an editor with a task', () => {
  beforeEach(async () => {
    await addMember(projectId, relative, 'editor');
    await sendMutations(owner, projectId, [
      buildCreate('tasks', { title: 'Đặt tráp', assigneeId: relative.id }),
    ]);
  });

  test('is notified of the assignment but not of later edits', async () => {
    const [task] = await readEntities(projectId, 'tasks');
    await sendMutations(owner, projectId, [buildUpdate('tasks', task, { note: '7 tráp' })]);

    expect(await listNotifications(relative, 'taskAssigned')).toMatchObject([
      { subject: 'Đặt tráp', eventCount: 1 },
    ]);
  });

  test('leaves the task unassigned on leaving', async () => {
    await relative.call('projectMember.remove', { projectId, userId: relative.id });

    expect(await readEntities(projectId, 'tasks')).toMatchObject([{ assigneeId: null }]);
  });
});

test('a deleted account leaves its guests but not its id or invitations', async () => {
  await inviteRelative();
  await acceptInvitation(relative);
  await sendMutations(relative, projectId, [buildCreate('guests', { name: 'Lê Văn An' })]);

  await planningHooks.deleteUserData(createServerContext(), relative.id);

  expect(await readEntities(projectId, 'guests')).toMatchObject([
    { name: 'Lê Văn An', createdBy: null },
  ]);
  expect(await isInvitationStored()).toBe(false);
});

test('a data export lists invitations without their tokens', async () => {
  await createLink();

  expect(await planningHooks.exportUserData(createServerContext(), owner.id)).toEqual({
    sentProjectInvitations: [{ projectId, role: 'editor', hasMoneyGrant: true, isAccepted: false }],
    receivedProjectInvitations: [],
  });
});
