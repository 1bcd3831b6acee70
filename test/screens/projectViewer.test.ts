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
  members: {
    quan: { role: 'viewer', hasMoneyGrant: true, displayName: 'Quân', invitedBy: 'chau' },
  },
};
const TASK = { ...METADATA, id: 'task', title: 'Đặt tráp', note: 'Gọi cô Ba trước 9 giờ.' };

function createViewerApi() {
  return createFakeApi({
    documents: { projects: [PROJECT], 'projects/wedding/tasks': [TASK] },
    operations: { 'album.list': () => ({ albums: [], canManage: false }) },
  });
}

test.each([
  'edit',
  'guest-import',
  'invite-member',
  'invitation/edit',
  'gift-entry',
  'seating/reception/new-tables',
  'seating/reception/auto',
])('a viewer who opens %s gets no form', async path => {
  await renderApp(`/projects/wedding/${path}`, createViewerApi());

  expect(await screen.findByText('Bạn không có quyền làm việc này.')).toBeOnTheScreen();
});

test('a viewer opens the whole note of a task', async () => {
  await renderApp('/projects/wedding/tasks', createViewerApi());

  await pressElement('button', /Đặt tráp/);

  expect(screen.getByText(TASK.note)).toBeOnTheScreen();
});

test('an empty budget does not ask a viewer to fill it', async () => {
  await renderApp('/projects/wedding/budget', createViewerApi());

  expect(await screen.findByText(/Khi các thành viên khác thêm vào/)).toBeOnTheScreen();
});

test('albums that the couple withholds are called private, not missing', async () => {
  await renderApp('/projects/wedding/albums', createViewerApi());

  expect(await screen.findByText('Ảnh đang để riêng tư')).toBeOnTheScreen();
});
