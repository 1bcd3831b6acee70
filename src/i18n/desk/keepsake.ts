export const keepsake = {
  title: { vi: 'Kỷ niệm', en: 'Keepsake' },
  plan: { vi: 'Kế hoạch', en: 'Plan' },
  seatCount: { vi: '{{count}} chỗ ngồi', en: '{{count}} seats', enOne: '1 seat' },
  ceremonies: { vi: 'Những buổi lễ', en: 'The ceremonies' },
  sharedPhotos: { vi: 'Ảnh mọi người gửi', en: 'Everyone’s photos' },
  noSharedPhotos: {
    vi: 'Ảnh khách gửi qua thiệp sẽ hiện ở đây sau khi được duyệt.',
    en: 'Photos that guests send through the invitation appear here once approved.',
  },
  wishes: { vi: 'Lời chúc', en: 'Wishes' },
  noWishes: {
    vi: 'Lời chúc khách gửi qua thiệp sẽ được giữ ở đây.',
    en: 'Wishes that guests leave on the invitation are kept here.',
  },
  viewAll: { vi: 'Xem tất cả', en: 'View all' },
};
