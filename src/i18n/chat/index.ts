const chat = {
  message: { vi: 'Nhắn tin', en: 'Message' },
  newChat: { vi: 'Tin nhắn mới', en: 'New chat' },
  emptyTitle: { vi: 'Chưa có cuộc trò chuyện', en: 'No chats yet' },
  emptyMessage: {
    vi: 'Nhắn cho bạn bè, hoặc lập một nhóm để hai nhà cùng bàn việc.',
    en: 'Message a friend, or start a group for both families.',
  },
  someLocked: { vi: 'Một số cuộc trò chuyện đang khóa.', en: 'Some chats are locked.' },
  noFriendsTitle: { vi: 'Không thấy bạn bè nào', en: 'No friends found' },
  noFriendsMessage: {
    vi: 'Hãy kết bạn trước, rồi nhắn tin hoặc lập nhóm chat.',
    en: 'Add someone as a friend to message them or start a group.',
  },
  noMessages: { vi: 'Chưa có tin nhắn', en: 'No messages yet' },
  sayHello: { vi: 'Hãy gửi một lời chào.', en: 'Say hello.' },
  photo: { vi: 'Đã gửi ảnh', en: 'Sent a photo' },
  ownPreview: { vi: 'Bạn: {{text}}', en: 'You: {{text}}' },
  ended: { vi: 'Cuộc trò chuyện đã kết thúc', en: 'Ended chat' },
  thisChat: { vi: 'cuộc trò chuyện riêng', en: 'private chat' },
  messageField: { vi: 'Nhập tin nhắn', en: 'Write a message' },
  sending: { vi: 'Đang gửi…', en: 'Sending…' },
  resend: { vi: 'Gửi lại', en: 'Send again' },
  loadOlder: { vi: 'Xem tin nhắn cũ hơn', en: 'Show older messages' },
  newGroup: { vi: 'Lập nhóm chat', en: 'New group chat' },
  createGroup: { vi: 'Lập nhóm', en: 'Create group' },
  groupName: { vi: 'Tên nhóm', en: 'Group name' },
  inviteFriends: { vi: 'Mời bạn bè', en: 'Invite friends' },
  inviteHint: {
    vi: 'Ai đồng ý mới vào nhóm, và sẽ đọc được cả tin nhắn cũ.',
    en: 'They join only if they accept, and can then read earlier messages.',
  },
  invitation: { vi: 'Mời bạn vào nhóm chat', en: 'Invites you to a group chat' },
  invitedCount: {
    vi: '{{count}} người chưa trả lời lời mời',
    en: '{{count}} invited and not answered',
  },
  join: { vi: 'Tham gia', en: 'Join' },
  details: { vi: 'Thông tin và thành viên', en: 'Details and members' },
  members: { vi: 'Thành viên', en: 'Members' },
  viewProfile: { vi: 'Xem trang cá nhân', en: 'View profile' },
  viewQuote: { vi: 'Xem báo giá', en: 'View quote' },
  leaveGroup: { vi: 'Rời nhóm', en: 'Leave group' },
  leaveGroupMessage: {
    vi: 'Bạn sẽ không đọc được tin nhắn của nhóm nữa.',
    en: 'You will no longer be able to read its messages.',
  },
  endMatch: { vi: 'Ngừng tìm hiểu', en: 'End match' },
  endMatchMessage: {
    vi: 'Cuộc trò chuyện sẽ biến mất với bạn, và người kia không nhắn được nữa.',
    en: 'The chat disappears for you, and the other person can no longer write.',
  },
};

export const chatMessages = { chat };

export const chatErrors = {
  chatClosed: {
    vi: 'Bạn không thể nhắn tin trong cuộc trò chuyện này.',
    en: 'You cannot send messages in this chat.',
  },
  cannotJoinChat: { vi: 'Bạn không thể tham gia nhóm này.', en: 'You cannot join this group.' },
};
