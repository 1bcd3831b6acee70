import type { Destination } from '../../src/domain/community/post';
import type { SamplePeople } from './people';

type PersonKey = keyof SamplePeople;

export type SamplePost = Partial<Destination> & {
  postId: string;
  author: PersonKey;
  ageHours: number;
  text: string;
  photoVariants?: number[];
  likers?: PersonKey[];
  /** In each thread, a comment replies to the one before it. */
  threads?: [author: PersonKey, text: string][][];
};

export const SAMPLE_POSTS: SamplePost[] = [
  {
    postId: 'le-an-hoi',
    author: 'yen',
    groupId: 'hoi-co-dau',
    ageHours: 2,
    photoVariants: [3, 0, 7, 2, 11],
    text: 'Lễ ăn hỏi bảy tráp của chị gái mình đây. Ai cần bảng chi phí thì nhắn mình nhé!',
    likers: ['thuha', 'chau', 'quan', 'dung', 'oanh'],
    threads: [
      [
        ['thuha', 'Đẹp quá Yến ơi! Bảy tráp hết khoảng bao nhiêu vậy?'],
        ['yen', 'Tầm 9 triệu, tính cả người bê tráp nha.'],
        ['chau', 'Có cần đặt trước lâu không chị?'],
        ['yen', 'Mùa cưới thì nên đặt trước một tháng em ạ.'],
      ],
      [['dung', 'Tráp trầu cau têm khéo lắm cháu.']],
    ],
  },
  {
    postId: 'anh-cuoi-da-lat',
    author: 'thuha',
    audience: 'friends',
    ageHours: 5,
    photoVariants: [0, 6, 12],
    text: 'Dậy từ 4 giờ sáng săn mây Đà Lạt, lạnh run mà đáng lắm. Mọi người chọn giúp tụi mình một tấm để cổng nhé!',
    likers: ['quan', 'yen', 'bao', 'chau', 'dat', 'dung'],
    threads: [
      [
        ['bao', 'Tấm đầu tiên, khỏi bàn.'],
        ['quan', 'Tấm đó tui suýt trượt chân đó ông.'],
      ],
      [['chau', 'Em vote tấm màu hồng!']],
    ],
  },
  {
    postId: 'moc-mua-cuoi',
    author: 'oanh',
    pageId: 'moc-studio',
    ageHours: 7,
    photoVariants: [5, 9],
    text: 'Hội An mùa lồng đèn. Mộc còn ba ngày trống trong tháng tới cho các cặp đôi muốn chụp phố cổ lúc lên đèn.',
    likers: ['thuha', 'yen', 'chau'],
    threads: [[['yen', 'Màu ảnh ấm quá chị ơi.']]],
  },
  {
    postId: 'tim-doi-be-trap',
    author: 'quan',
    audience: 'friends',
    ageHours: 9,
    text: 'Cần gấp hai anh em bê tráp, cao từ 1m70, còn độc thân càng tốt. Bao ăn, có lì xì.',
    likers: ['thuha', 'bao'],
    threads: [
      [
        ['dat', 'Một suất cho em!'],
        ['quan', 'Chốt. Nhớ cắt tóc.'],
      ],
      [['binh', 'Nhớ dặn các bạn đến đúng giờ con nhé.']],
    ],
  },
  {
    postId: 'kinh-nghiem-dat-tiec',
    author: 'oanh',
    ageHours: 20,
    text: 'Năm điều nên hỏi trước khi cọc nhà hàng:\n1. Giá đã gồm thuế và phí phục vụ chưa?\n2. Được đặt bao nhiêu bàn dự phòng?\n3. Bia, nước ngọt tính trọn gói hay theo lon?\n4. Chốt số bàn trước mấy ngày?\n5. Dời ngày có mất cọc không?\nHỏi xong nhớ ghi hết vào hợp đồng nhé.',
    likers: ['thuha', 'quan', 'yen', 'binh', 'dung', 'dat'],
    threads: [[['binh', 'Cảm ơn cháu, cô lưu lại rồi.']]],
  },
  {
    postId: 'hoa-cam-tay',
    author: 'chau',
    ageHours: 27,
    photoVariants: [1],
    text: 'Lần đầu tự bó hoa cưới tặng bạn thân. Cúc họa mi giữ được trọn một ngày nếu ngâm nước từ tối hôm trước.',
    likers: ['thuha', 'yen', 'oanh'],
  },
  {
    postId: 'thu-tuc-xin-dau',
    author: 'binh',
    groupId: 'phong-tuc-cuoi',
    ageHours: 31,
    text: 'Nhà trai ở Sài Gòn, nhà gái ở Nghệ An thì lễ xin dâu và rước dâu có gộp một buổi được không các bác?',
    likers: ['dung', 'quan'],
    threads: [[['dung', 'Được chị ạ, hai họ thống nhất trước là ổn.']]],
  },
  {
    postId: 'bi-mat-chu-re',
    author: 'bao',
    groupId: 'hoi-chu-re',
    ageHours: 45,
    text: 'Anh em tập tiết mục bất ngờ cho đám cưới Quân tối thứ Bảy nhé. Đừng để cô dâu biết!',
    likers: ['quan', 'dat'],
  },
  {
    postId: 'cong-hoa',
    author: 'oanh',
    pageId: 'tiem-hoa-nang',
    ageHours: 70,
    photoVariants: [4, 10, 13],
    text: 'Cổng hoa tông xanh trắng cho một lễ vu quy tại gia cuối tuần rồi.',
    likers: ['chau', 'thuha'],
  },
  {
    postId: 'loi-hua',
    author: 'quan',
    audience: 'onlyMe',
    ageHours: 96,
    text: 'Nháp lời phát biểu: cảm ơn bố mẹ hai bên, kể chuyện lần đầu gặp Hà, không được khóc.',
  },
  {
    postId: 'trang-mat',
    author: 'dat',
    ageHours: 150,
    photoVariants: [14, 2],
    text: 'Ai đang tìm chỗ trăng mật thì thử Quy Nhơn nhé. Biển vắng, hải sản rẻ, tối có phố đèn lồng.',
    likers: ['quan', 'bao'],
  },
  {
    postId: 'cau-hon',
    author: 'quan',
    ageHours: 24 * 60,
    photoVariants: [9],
    text: 'Cô ấy đồng ý rồi!',
    likers: ['thuha', 'yen', 'bao', 'chau', 'dat', 'binh', 'dung'],
  },
];
