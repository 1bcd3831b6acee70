export const feed = {
  ranked: { vi: 'Nổi bật', en: 'Ranked' },
  newest: { vi: 'Mới nhất', en: 'Newest' },
  welcomeTitle: { vi: 'Chào {{name}}!', en: 'Welcome, {{name}}!' },
  welcomeMessage: {
    vi: 'Lo đám cưới cùng hai họ, hoặc tìm bạn bè để xem chuyện cưới của mọi người.',
    en: 'Plan a wedding with both families, or find friends to follow theirs.',
  },
  dismissWelcome: { vi: 'Ẩn lời chào', en: 'Dismiss the welcome' },
  emptyTitle: { vi: 'Bảng tin còn trống', en: 'Your feed is empty' },
  emptyMessage: {
    vi: 'Bài viết của bạn bè, nhóm và các Trang bạn theo dõi sẽ hiện ở đây.',
    en: 'Posts from your friends, groups and followed Pages appear here.',
  },
};

export const post = {
  title: { vi: 'Bài viết', en: 'Post' },
  menuTitle: { vi: 'Bài viết của {{name}}', en: 'Post by {{name}}' },
  edited: { vi: 'Đã sửa', en: 'Edited' },
  readMore: { vi: 'Xem thêm', en: 'Read more' },
  like: { vi: 'Thích, {{count}} lượt thích', en: 'Like, {{count}} likes', enOne: 'Like, 1 like' },
  unlike: {
    vi: 'Bỏ thích, {{count}} lượt thích',
    en: 'Unlike, {{count}} likes',
    enOne: 'Unlike, 1 like',
  },
  comments: { vi: '{{count}} bình luận', en: '{{count}} comments', enOne: '1 comment' },
  save: { vi: 'Lưu bài viết', en: 'Save post' },
  unsave: { vi: 'Bỏ lưu bài viết', en: 'Unsave post' },
  openGroup: { vi: 'Xem nhóm {{name}}', en: 'Open {{name}}' },
  edit: { vi: 'Sửa bài viết', en: 'Edit post' },
  delete: { vi: 'Xóa bài viết', en: 'Delete post' },
  deleteTitle: { vi: 'Xóa bài viết này?', en: 'Delete this post?' },
  deleteMessage: {
    vi: 'Ảnh, video và bình luận của bài viết cũng bị xóa vĩnh viễn.',
    en: 'Its photos, videos and comments are also deleted for good.',
  },
  deleteDone: { vi: 'Đã xóa bài viết', en: 'Post deleted' },
  emptyTitle: { vi: 'Chưa có bài viết', en: 'No posts yet' },
  emptyMessage: { vi: 'Bài viết mới sẽ hiện ở đây.', en: 'New posts appear here.' },
};

export const composer = {
  title: { vi: 'Tạo bài viết', en: 'New post' },
  prompt: { vi: 'Chia sẻ chuyện cưới của bạn…', en: 'Share your wedding story…' },
  groupPrompt: { vi: 'Viết gì đó cho nhóm…', en: 'Write to the group…' },
  pagePrompt: { vi: 'Đăng bài với tên Trang…', en: 'Post as the Page…' },
  text: { vi: 'Nội dung', en: 'Text' },
  audience: { vi: 'Ai xem được', en: 'Who can see this' },
  publicHelp: { vi: 'Mọi người trên Hai Họ', en: 'Everyone on Hai Họ' },
  friendsHelp: { vi: 'Những người đã kết bạn với bạn', en: 'The people you are friends with' },
  onlyMeHelp: { vi: 'Không ai khác xem được', en: 'Nobody else' },
  inGroup: { vi: 'Đăng trong nhóm {{name}}', en: 'Posting in {{name}}' },
  asPage: { vi: 'Đăng công khai với tên {{name}}', en: 'Posting publicly as {{name}}' },
  submit: { vi: 'Đăng', en: 'Post' },
  published: { vi: 'Đã đăng bài viết', en: 'Posted' },
  view: { vi: 'Xem', en: 'View' },
  offline: {
    vi: 'Bạn đang ngoại tuyến. Bản nháp được giữ trên máy, hãy đăng khi có mạng.',
    en: 'You are offline. The draft stays on this phone, so post it when you are back.',
  },
};

export const comment = {
  input: { vi: 'Viết bình luận', en: 'Write a comment' },
  reply: { vi: 'Trả lời', en: 'Reply' },
  replyTo: { vi: 'Trả lời {{name}}', en: 'Reply to {{name}}' },
  replyingTo: { vi: 'Đang trả lời {{name}}', en: 'Replying to {{name}}' },
  cancelReply: { vi: 'Hủy trả lời', en: 'Cancel reply' },
  replies: { vi: '{{count}} câu trả lời', en: '{{count}} replies', enOne: '1 reply' },
  menuTitle: { vi: 'Bình luận của {{name}}', en: 'Comment by {{name}}' },
  edit: { vi: 'Sửa bình luận', en: 'Edit comment' },
  delete: { vi: 'Xóa bình luận', en: 'Delete comment' },
  deleteTitle: { vi: 'Xóa bình luận này?', en: 'Delete this comment?' },
  deleteMessage: {
    vi: 'Các câu trả lời bên dưới cũng bị xóa.',
    en: 'The replies below it are also deleted.',
  },
  empty: {
    vi: 'Chưa có bình luận. Hãy là người đầu tiên nhé.',
    en: 'No comments yet. Be the first.',
  },
};

export const saved = {
  title: { vi: 'Đã lưu', en: 'Saved' },
  posts: { vi: 'Bài viết', en: 'Posts' },
  emptyPostsTitle: { vi: 'Chưa lưu bài viết nào', en: 'No saved posts' },
  emptyPostsMessage: {
    vi: 'Chạm vào dấu trang dưới một bài viết để xem lại ở đây.',
    en: 'Tap the bookmark under a post to find it here later.',
  },
  openFeed: { vi: 'Xem bảng tin', en: 'Open the feed' },
};
