const space = {
  title: { vi: 'Không gian riêng', en: 'Couple space' },
  teaser: {
    vi: 'Kỷ niệm, ý tưởng và dự định chỉ hai bạn thấy',
    en: 'Memories, ideas and plans for just the two of you',
  },
  inviteTitle: { vi: 'Một nơi chỉ của hai người', en: 'A place for just the two of you' },
  inviteMessage: {
    vi: 'Chọn người ấy. Không gian sẽ mở khi người ấy đồng ý.',
    en: 'Choose your partner. The space opens when they accept.',
  },
  noCandidates: {
    vi: 'Hãy kết bạn với người ấy trước.',
    en: 'Become friends with your partner first.',
  },
  invite: { vi: 'Mời', en: 'Invite' },
  invitePerson: { vi: 'Mời {{name}}', en: 'Invite {{name}}' },
  waiting: { vi: 'Đang chờ {{name}} đồng ý.', en: 'Waiting for {{name}} to accept.' },
  invitedBy: {
    vi: '{{name}} mời bạn vào không gian riêng',
    en: '{{name}} invites you to a couple space',
  },
  daysTogether: { vi: 'ngày bên nhau', en: 'days together', enOne: 'day together' },
  since: { vi: 'Từ {{date}}', en: 'Since {{date}}' },
  startDate: { vi: 'Chọn ngày bắt đầu yêu', en: 'Set the day it began' },
  partnerLeft: {
    vi: 'Người kia đã rời đi. Bạn vẫn giữ những gì còn ở đây.',
    en: 'The other person has left. You keep what is still here.',
  },
  addedBy: { vi: '{{name}} thêm', en: 'Added by {{name}}' },
  entryTitle: { vi: 'Tiêu đề', en: 'Title' },
  entryBody: { vi: 'Viết thêm', en: 'Details' },
  entryDate: { vi: 'Ngày', en: 'Date' },
  entryOptions: { vi: 'Tùy chọn: {{title}}', en: 'Options: {{title}}' },
  markDone: { vi: 'Đã làm: {{title}}', en: 'Done: {{title}}' },
  deleteTitle: { vi: 'Xóa “{{title}}”?', en: 'Delete “{{title}}”?' },
  deleteMessage: {
    vi: 'Mục này và ảnh của nó sẽ bị xóa với cả hai bạn.',
    en: 'It is deleted for both of you, with its photos.',
  },
  makeTask: { vi: 'Thêm vào việc cưới: {{project}}', en: 'Add as a task of {{project}}' },
  makeTaskMessage: {
    vi: 'Mọi thành viên của kế hoạch cưới sẽ thấy tiêu đề và ngày.',
    en: 'Every member of the project will see its title and date.',
  },
  taskAdded: { vi: 'Đã thêm vào công việc', en: 'Added to the tasks' },
  export: { vi: 'Tải về bản sao', en: 'Export a copy' },
  exportHint: {
    vi: 'Một tệp ZIP gồm mọi kỷ niệm, ảnh và video của hai bạn, giữ được lâu dài.',
    en: 'One ZIP file with all your memories, photos and videos, to keep for good.',
  },
  exportPageHint: {
    vi: 'Nếu không thấy ảnh, hãy giải nén cả tệp ZIP. Mọi ảnh và video nằm trong thư mục “media”.',
    en: 'If no photos show, extract the whole ZIP file. Every photo and video is in its “media” folder.',
  },
  leave: { vi: 'Rời không gian', en: 'Leave the space' },
  leaveMessage: {
    vi: 'Bạn sẽ không xem hay vào lại được nữa. Người kia giữ lại không gian này.',
    en: 'You will not be able to see it or come back. The other person keeps it.',
  },
  leaveLastMessage: {
    vi: 'Bạn là người cuối cùng, nên mọi thứ ở đây sẽ bị xóa vĩnh viễn.',
    en: 'You are the last member, so everything here is deleted permanently.',
  },
  removeOwnContent: { vi: 'Xóa những gì tôi đã thêm', en: 'Delete what I added' },
};

const spaceTab = {
  memory: { vi: 'Kỷ niệm', en: 'Timeline' },
  idea: { vi: 'Ý tưởng', en: 'Ideas' },
  plan: { vi: 'Dự định', en: 'Plans' },
  albums: { vi: 'Album', en: 'Albums' },
};

const spaceAdd = {
  memory: { vi: 'Thêm kỷ niệm', en: 'Add a memory' },
  idea: { vi: 'Thêm ý tưởng', en: 'Add an idea' },
  plan: { vi: 'Thêm dự định', en: 'Add a plan' },
};

const spaceEmpty = {
  title: { vi: 'Trang này đang chờ hai bạn', en: 'Yours to fill' },
  memory: {
    vi: 'Bắt đầu từ lần đầu hai bạn gặp nhau nhé.',
    en: 'Start with the day you first met.',
  },
  idea: {
    vi: 'Một mẫu áo dài, một nơi muốn đến, một món quà…',
    en: 'An outfit, a place to visit, a gift…',
  },
  plan: { vi: 'Ghi lại những điều muốn làm cùng nhau.', en: 'Note what you want to do together.' },
};

export const coupleMessages = { space, spaceTab, spaceAdd, spaceEmpty };

export const coupleErrors = {
  alreadyInSpace: { vi: 'Bạn đã có một không gian riêng.', en: 'You already have a couple space.' },
  startDateInFuture: {
    vi: 'Ngày bắt đầu không thể ở tương lai.',
    en: 'The day it began cannot be in the future.',
  },
};
