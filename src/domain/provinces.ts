import { z } from 'zod';

/** Vietnam's 6 cities and 28 provinces since the mergers of July 2025. */
export const PROVINCES = [
  'Hà Nội',
  'TP. Hồ Chí Minh',
  'Cần Thơ',
  'Đà Nẵng',
  'Hải Phòng',
  'Huế',
  'An Giang',
  'Bắc Ninh',
  'Cà Mau',
  'Cao Bằng',
  'Đắk Lắk',
  'Điện Biên',
  'Đồng Nai',
  'Đồng Tháp',
  'Gia Lai',
  'Hà Tĩnh',
  'Hưng Yên',
  'Khánh Hòa',
  'Lai Châu',
  'Lạng Sơn',
  'Lào Cai',
  'Lâm Đồng',
  'Nghệ An',
  'Ninh Bình',
  'Phú Thọ',
  'Quảng Ngãi',
  'Quảng Ninh',
  'Quảng Trị',
  'Sơn La',
  'Tây Ninh',
  'Thái Nguyên',
  'Thanh Hóa',
  'Tuyên Quang',
  'Vĩnh Long',
] as const;

export const provinceSchema = z.enum(PROVINCES);
export type Province = z.infer<typeof provinceSchema>;
