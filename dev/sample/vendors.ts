import type { ChannelFields } from '../../src/domain/community/channel';
import { addDays, toVietnamDate } from '../../src/domain/dates';
import type { OperationInput } from '../../src/domain/operations';
import type { Province } from '../../src/domain/provinces';
import type { SamplePeople } from './people';

export type SampleVendor = {
  pageId: string;
  owner: keyof SamplePeople;
  /** Absent for a Page that the community seed has created. */
  page?: ChannelFields;
  provinces: Province[];
  photoVariants: number[];
  packages: Omit<OperationInput<'package.save'>, 'pageId'>[];
};

const today = toVietnamDate(Date.now());

export const SAMPLE_VENDORS: SampleVendor[] = [
  {
    pageId: 'moc-studio',
    owner: 'oanh',
    provinces: ['TP. Hồ Chí Minh', 'Lâm Đồng', 'Đà Nẵng'],
    photoVariants: [0, 5, 7, 1],
    packages: [
      {
        packageId: 'moc-phong-su',
        name: 'Phóng sự ngày cưới',
        priceFrom: 9_500_000,
        inclusions: ['Hai thợ chụp', 'Toàn bộ ảnh gốc', 'Album 30 trang'],
      },
      {
        packageId: 'moc-tron-goi',
        name: 'Trọn gói Đà Lạt',
        priceFrom: 24_000_000,
        description: 'Một ngày chụp ở đồi thông và hồ Tuyền Lâm. Nhận album sau ba tuần.',
        inclusions: [
          'Hai thợ chụp',
          'Toàn bộ ảnh gốc',
          'Album 30 trang',
          'Trang điểm cô dâu',
          'Phim ngắn 5 phút',
        ],
        offer: { text: 'Tặng hai ảnh cổng', endDate: addDays(today, 20) },
      },
    ],
  },
  {
    pageId: 'tiem-hoa-nang',
    owner: 'oanh',
    provinces: ['TP. Hồ Chí Minh', 'Đồng Nai'],
    photoVariants: [4, 6],
    packages: [
      {
        packageId: 'nang-gia-tien',
        name: 'Gia tiên hoa tươi',
        priceFrom: 16_000_000,
        inclusions: ['Cổng hoa', 'Bàn thờ gia tiên', 'Bàn ghế hai họ', 'Hoa cầm tay'],
      },
      {
        packageId: 'nang-xe-hoa',
        name: 'Hoa cầm tay và xe hoa',
        priceFrom: 3_200_000,
        inclusions: ['Hoa cầm tay', 'Kết hoa xe dâu'],
      },
    ],
  },
  {
    pageId: 'ben-xuan',
    owner: 'chau',
    page: {
      name: 'Tiệc cưới Bến Xuân',
      topic: 'venue',
      description: 'Sảnh tiệc ven sông cho 15 đến 60 bàn.',
    },
    provinces: ['TP. Hồ Chí Minh'],
    photoVariants: [3],
    packages: [
      {
        packageId: 'ben-xuan-sum-vay',
        name: 'Thực đơn Sum Vầy',
        priceFrom: 5_400_000,
        priceUnit: 'table',
        inclusions: ['Sáu món', 'Nước ngọt suốt tiệc', 'MC và âm thanh', 'Bánh cưới'],
        offer: { text: 'Tặng một bàn khi đặt từ 30 bàn', endDate: addDays(today, 35) },
      },
    ],
  },
  {
    pageId: 'may-film',
    owner: 'chau',
    page: {
      name: 'Mây Wedding Film',
      topic: 'photography',
      description: 'Phim và ảnh cưới, đi cùng bạn khắp ba miền.',
    },
    provinces: [],
    photoVariants: [2],
    packages: [
      {
        packageId: 'may-phim-anh',
        name: 'Phim và ảnh ngày cưới',
        priceFrom: 18_000_000,
        inclusions: ['Hai thợ chụp', 'Toàn bộ ảnh gốc', 'Phim ngắn 5 phút', 'Quay flycam'],
      },
    ],
  },
  {
    pageId: 'xe-hoa-song-lam',
    owner: 'quan',
    page: {
      name: 'Xe hoa Sông Lam',
      topic: 'transport',
      description: 'Xe dâu và xe đưa đón họ hàng ở xứ Nghệ.',
    },
    provinces: ['Nghệ An', 'Hà Tĩnh'],
    photoVariants: [11],
    packages: [
      {
        packageId: 'song-lam-ruoc-dau',
        name: 'Xe rước dâu',
        priceFrom: 2_500_000,
        inclusions: ['Xe 4 chỗ kết hoa', 'Tài xế trong 5 giờ'],
      },
    ],
  },
];
