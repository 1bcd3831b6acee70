import { channel, group, page, topic } from './channels';
import { friends, profile, search } from './people';
import { comment, composer, feed, post, saved } from './posts';
import { safety } from './safety';

export const communityMessages = {
  channel,
  comment,
  composer,
  feed,
  friends,
  group,
  page,
  post,
  profile,
  safety,
  saved,
  search,
  topic,
};

export const communityErrors = {
  lastChannelAdmin: {
    vi: 'Bạn là quản trị viên duy nhất. Hãy thêm một quản trị viên khác trước.',
    en: 'You are the only admin. Add another admin first.',
  },
  groupStaysPrivate: {
    vi: 'Nhóm riêng tư không thể chuyển thành công khai.',
    en: 'A private group cannot become public.',
  },
  groupMembersOnly: {
    vi: 'Hãy tham gia nhóm để đăng bài và bình luận.',
    en: 'Join the group to post and comment.',
  },
};
