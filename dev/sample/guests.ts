import type { Side } from '../../src/domain/project/project';

export type SampleGuest = {
  name: string;
  side: Side;
  group: string;
  phone: string | null;
  headcount: number;
};

const FAMILY_NAMES =
  'Nguyễn Nguyễn Nguyễn Trần Trần Lê Phạm Hoàng Phan Vũ Võ Đặng Bùi Đỗ Hồ Ngô Dương Lý Cao Đinh'.split(
    ' ',
  );
const NAME_PARTS = [
  {
    middle: 'Văn Minh Đức Quốc Hữu Xuân Tiến Gia'.split(' '),
    given:
      'An Bảo Cường Dũng Đạt Hải Hiếu Hùng Huy Khoa Kiên Lâm Long Nam Phong Phúc Sơn Thắng Toàn Trung Tuấn Việt'.split(
        ' ',
      ),
  },
  {
    middle: 'Thị Thị Thu Ngọc Thanh Kim Mỹ Thùy'.split(' '),
    given:
      'Anh Ánh Bích Châu Chi Dung Giang Hạnh Hằng Hoa Hồng Hương Lan Linh Mai Nga Nhung Oanh Thảo Trang Vân Yến'.split(
        ' ',
      ),
  },
];
const GROUPS = [
  'Họ nội',
  'Họ ngoại',
  'Hàng xóm',
  'Bạn của bố',
  'Bạn của mẹ',
  'Đồng nghiệp',
  'Bạn đại học',
  'Bạn cấp ba',
  'Hội đồng hương',
  'Công ty cũ',
  'Câu lạc bộ',
  'Thông gia',
];
/** 45% of parties are one person, 35% two, 10% three and 10% four. */
const HEADCOUNTS = [1, 1, 1, 1, 1, 1, 1, 1, 1, 2, 2, 2, 2, 2, 2, 2, 3, 3, 4, 4];
const GROUP_ROWS = { min: 5, max: 40 };

/** A seeded linear congruential generator of numbers from 0 up to 1. */
export function createRandom(seed: number): () => number {
  let state = seed % 2 ** 32;
  return () => {
    state = (state * 1_664_525 + 1_013_904_223) % 2 ** 32;
    return state / 2 ** 32;
  };
}

export function pickItem<Item>(items: readonly Item[], getRandom: () => number): Item {
  return items[Math.floor(getRandom() * items.length)] as Item;
}

/** Made-up guest rows in groups of 5 to 40. The groups alternate between `sides`. */
export function generateGuests(
  rowCount: number,
  seed: number,
  sides: Side[] = ['groom', 'bride'],
): SampleGuest[] {
  const getRandom = createRandom(seed);
  const guests: SampleGuest[] = [];

  for (let groupIndex = 0; guests.length < rowCount; groupIndex++) {
    const groupSize =
      GROUP_ROWS.min + Math.floor(getRandom() * (GROUP_ROWS.max - GROUP_ROWS.min + 1));
    const cycle = Math.floor(groupIndex / GROUPS.length);
    const group = `${GROUPS[groupIndex % GROUPS.length]}${cycle > 0 ? ` ${cycle + 1}` : ''}`;
    const side = sides[groupIndex % sides.length] ?? 'both';
    guests.push(
      ...Array.from({ length: groupSize }, () => ({ ...generateParty(getRandom), side, group })),
    );
  }
  return guests.slice(0, rowCount);
}

function generateParty(getRandom: () => number): Omit<SampleGuest, 'side' | 'group'> {
  const { middle, given } = pickItem(NAME_PARTS, getRandom);
  const subscriber = String(Math.floor(getRandom() * 1e6)).padStart(6, '0');
  return {
    name: [FAMILY_NAMES, middle, given].map(names => pickItem(names, getRandom)).join(' '),
    phone: getRandom() < 0.8 ? `+84912${subscriber}` : null,
    headcount: pickItem(HEADCOUNTS, getRandom),
  };
}
