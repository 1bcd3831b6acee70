import { screen } from '@testing-library/react-native';
import { createFakeApi, pressElement, renderApp } from './support/renderApp';

const METADATA = {
  revision: 1,
  isDeleted: false,
  createdAt: 0,
  createdBy: null,
  updatedAt: 0,
  versions: {},
};
const PROJECT = {
  ...METADATA,
  id: 'wedding',
  title: 'Bảo & Châu',
  weddingDate: '2090-11-20',
  ownerId: 'chau',
  memberIds: ['quan'],
};
const TASK = { ...METADATA, id: 'task', title: 'Đặt tráp', note: 'Gọi cô Ba trước 9 giờ.' };

const CEREMONY = {
  ...METADATA,
  id: 'reception',
  type: 'reception',
  title: 'Tiệc cưới',
  hostSide: 'both',
  date: '2090-11-20',
  time: '11:00',
};
const GUEST = {
  ...METADATA,
  id: 'guest',
  name: 'Cô Ba',
  side: 'bride',
  attendance: { reception: { isInvited: true, rsvp: 'yes', headcount: 2 } },
};

function createProjectApi(role, documents = {}) {
  const members = { quan: { role, hasMoneyGrant: true, displayName: 'Quân', invitedBy: 'chau' } };
  return createFakeApi({
    documents: { projects: [{ ...PROJECT, members }], ...documents },
    operations: { 'album.list': () => ({ albums: [], canManage: false }) },
  });
}

test.each([
  'edit',
  'guest-import',
  'invite-member',
  'invitation/edit',
  'invitation/send',
  'gift-entry',
  'seating/reception/new-tables',
  'seating/reception/auto',
])('a viewer who opens %s gets no form', async path => {
  await renderApp(`/projects/wedding/${path}`, createProjectApi('viewer'));

  expect(await screen.findByText('Bạn không có quyền làm việc này.')).toBeOnTheScreen();
});

test('a viewer opens the whole note of a task', async () => {
  await renderApp(
    '/projects/wedding/tasks',
    createProjectApi('viewer', { 'projects/wedding/tasks': [TASK] }),
  );

  await pressElement('button', /Đặt tráp/);

  expect(screen.getByText(TASK.note)).toBeOnTheScreen();
});

test.each(['tasks', 'guests', 'budget', 'gifts'])(
  'the empty %s screen does not ask a viewer to fill it',
  async path => {
    await renderApp(`/projects/wedding/${path}`, createProjectApi('viewer'));

    expect(await screen.findByText(/Khi các thành viên khác thêm vào/)).toBeOnTheScreen();
  },
);

test('albums that the couple withholds are called private, not missing', async () => {
  await renderApp('/projects/wedding/albums', createProjectApi('viewer'));

  expect(await screen.findByText('Ảnh đang để riêng tư')).toBeOnTheScreen();
});

test('seating a guest before any table exists leads to adding tables', async () => {
  const api = createProjectApi('editor', {
    'projects/wedding/ceremonies': [CEREMONY],
    'projects/wedding/guests': [GUEST],
  });
  await renderApp('/projects/wedding/guests/guest', api);

  await pressElement('button', 'Chọn bàn');

  expect(screen.getByRole('button', { name: 'Thêm bàn' })).toBeOnTheScreen();
});

test('sending invitations before any guest exists leads to the guest list', async () => {
  await renderApp('/projects/wedding/invitation/send', createProjectApi('editor'));

  await pressElement('button', 'Thêm khách');

  expect(await screen.findByRole('heading', { name: 'Khách mời' })).toBeOnTheScreen();
});
