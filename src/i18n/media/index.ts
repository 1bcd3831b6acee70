import { albums } from './albums';

const media = {
  add: { vi: 'Thêm ảnh', en: 'Add photos' },
  addWithVideo: { vi: 'Thêm ảnh, video', en: 'Add photos, videos' },
  pick: { vi: 'Chọn từ thư viện', en: 'Choose from library' },
  takePhoto: { vi: 'Chụp ảnh', en: 'Take a photo' },
  remove: { vi: 'Bỏ tệp {{position}}', en: 'Remove item {{position}}' },
  retry: { vi: 'Tải lại tệp {{position}}', en: 'Retry item {{position}}' },
  uploading: { vi: 'Đang tải lên tệp {{position}}', en: 'Uploading item {{position}}' },
  openPhoto: { vi: 'Xem ảnh {{position}}', en: 'View photo {{position}}' },
  openVideo: { vi: 'Xem video {{position}}', en: 'Play video {{position}}' },
  exportProgress: {
    vi: 'Đang tải ảnh và video ({{downloadedCount}}/{{totalCount}}). Hãy giữ ứng dụng mở.',
    en: 'Downloading photos and videos ({{downloadedCount}}/{{totalCount}}). Keep the app open.',
  },
  previous: { vi: 'Ảnh trước', en: 'Previous' },
  next: { vi: 'Ảnh sau', en: 'Next' },
};

export const mediaMessages = { media, albums };

export const mediaErrors = {
  unsupportedMedia: {
    vi: 'Không đọc được tệp này. Hãy chọn tệp khác.',
    en: 'This file cannot be read. Choose another one.',
  },
  mediaTooLarge: {
    vi: 'Tệp lớn hơn {{megabytes}} MB.',
    en: 'The file is larger than {{megabytes}} MB.',
  },
  videoTooLong: {
    vi: 'Video dài hơn {{minutes}} phút.',
    en: 'The video is longer than {{minutes}} minutes.',
  },
  uploadFailed: {
    vi: 'Tải lên chưa thành công. Hãy thử lại hoặc bỏ tệp này.',
    en: 'The upload failed. Try again or remove the file.',
  },
  downloadFailed: {
    vi: 'Chưa tải được hết ảnh và video nên bản sao chưa được tạo. Hãy kiểm tra mạng rồi thử lại.',
    en: 'Some photos or videos did not download, so no copy was made. Check your connection and try again.',
  },
  mediaOfOtherPerson: {
    vi: 'Bạn không thể xóa ảnh do người khác thêm.',
    en: 'You cannot delete what someone else added.',
  },
  tooManyMedia: {
    vi: 'Chỉ thêm được tối đa {{limit}} ảnh hoặc video.',
    en: 'You can add at most {{limit}} photos or videos.',
  },
};
