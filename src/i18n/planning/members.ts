export const projectRole = {
  owner: { vi: 'Chủ kế hoạch', en: 'Owner' },
  partner: { vi: 'Bạn đời', en: 'Partner' },
  editor: { vi: 'Người cùng lo', en: 'Editor' },
  viewer: { vi: 'Chỉ xem', en: 'Viewer' },
};

export const projectRoleHint = {
  partner: {
    vi: 'Cô dâu hoặc chú rể: sửa được mọi thứ, kể cả thiệp và thành viên.',
    en: 'The bride or groom: edits everything, including the invitation and members.',
  },
  editor: {
    vi: 'Sửa được công việc, khách mời và bàn tiệc.',
    en: 'Edits tasks, guests and seating.',
  },
  viewer: { vi: 'Xem được kế hoạch nhưng không sửa.', en: 'Sees the plan but cannot change it.' },
};

export const projectMembers = {
  title: { vi: 'Thành viên', en: 'Members' },
  self: { vi: '{{name}} (bạn)', en: '{{name}} (you)' },
  role: { vi: 'Vai trò', en: 'Role' },
  moneyGrant: { vi: 'Được xem thu chi', en: 'Money access' },
  moneyGrantHint: {
    vi: 'Ngân sách, lịch trả, báo giá và sổ mừng.',
    en: 'The budget, payments, quotes and gift ledger.',
  },
  invite: { vi: 'Mời thành viên', en: 'Invite member' },
  byUsername: { vi: 'Bằng tên người dùng', en: 'By username' },
  byLink: { vi: 'Bằng đường dẫn', en: 'By link' },
  username: { vi: 'Tên người dùng', en: 'Username' },
  usernameHint: {
    vi: 'Người thân xem tên này ở mục Cá nhân.',
    en: 'They find it on their Me tab.',
  },
  send: { vi: 'Gửi lời mời', en: 'Send invitation' },
  sent: { vi: 'Đã gửi lời mời', en: 'Invitation sent' },
  createLink: { vi: 'Tạo đường dẫn', en: 'Create link' },
  linkHint: {
    vi: 'Mỗi đường dẫn dùng cho một người, hết hạn sau {{count}} ngày và có thể thu hồi.',
    en: 'A link admits one person, expires after {{count}} days and can be revoked.',
  },
  link: { vi: 'Đường dẫn mời', en: 'Invitation link' },
  shareLink: { vi: 'Chia sẻ đường dẫn', en: 'Share link' },
  shareText: {
    vi: 'Cùng lo đám cưới {{title}} trên Hai Họ nhé: {{url}}',
    en: 'Help plan {{title}} on Hai Họ: {{url}}',
  },
  pending: { vi: 'Đang chờ trả lời', en: 'Pending invitations' },
  noPending: {
    vi: 'Mời bố mẹ và người thân để hai nhà cùng lo một danh sách.',
    en: 'Invite parents and relatives, so that both families share one list.',
  },
  noPartner: {
    vi: 'Mời người ấy với vai trò Bạn đời, rồi mời bố mẹ hai bên cùng lo.',
    en: 'Invite your other half as Partner, then the parents on both sides.',
  },
  expires: { vi: 'Hết hạn {{date}}', en: 'Expires {{date}}' },
  revoke: { vi: 'Thu hồi', en: 'Revoke' },
  revokeTitle: { vi: 'Thu hồi lời mời?', en: 'Revoke this invitation?' },
  revokeMessage: { vi: 'Lời mời này sẽ không dùng được nữa.', en: 'It can no longer be accepted.' },
  options: { vi: 'Tùy chọn: {{name}}', en: 'Options: {{name}}' },
  remove: { vi: 'Xóa khỏi kế hoạch', en: 'Remove from project' },
  removeTitle: { vi: 'Xóa {{name}} khỏi kế hoạch?', en: 'Remove {{name}}?' },
  removeMessage: {
    vi: 'Người này sẽ không xem được kế hoạch nữa. Những gì họ đã thêm vẫn còn.',
    en: 'They lose access to the project. What they added stays.',
  },
  leave: { vi: 'Rời kế hoạch', en: 'Leave project' },
  leaveTitle: { vi: 'Rời “{{title}}”?', en: 'Leave “{{title}}”?' },
  leaveMessage: {
    vi: 'Muốn quay lại, bạn cần được mời lần nữa.',
    en: 'You need a new invitation to come back.',
  },
  joinTitle: { vi: 'Lời mời cùng lo cưới', en: 'Project invitation' },
  invitedBy: { vi: '{{name}} mời bạn cùng lo đám cưới', en: '{{name}} invited you to help plan' },
  openApp: { vi: 'Mở trong Hai Họ', en: 'Open in Hai Họ' },
  joinPageMessage: {
    vi: 'Hãy mở trang này trên điện thoại đã cài ứng dụng Hai Họ để nhận lời mời.',
    en: 'To accept the invitation, open this page on a phone that has the Hai Họ app.',
  },
  viewProjects: { vi: 'Xem các đám cưới của bạn', en: 'View your weddings' },
  unavailableTitle: { vi: 'Lời mời không còn hiệu lực', en: 'This invitation has ended' },
};

export const memberErrors = {
  alreadyProjectMember: { vi: '{{name}} đã là thành viên.', en: '{{name}} is already a member.' },
  inviteeNotFound: {
    vi: 'Không tìm thấy người dùng @{{username}}.',
    en: 'There is no user @{{username}}.',
  },
  memberInvitationExpired: {
    vi: 'Lời mời đã hết hạn, bị thu hồi hoặc đã được dùng. Hãy nhờ cô dâu chú rể mời lại.',
    en: 'The invitation has expired, been revoked or been used. Ask the couple for a new one.',
  },
  partnerExists: { vi: 'Kế hoạch này đã có bạn đời.', en: 'This project already has a partner.' },
};
