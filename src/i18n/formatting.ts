import { round, upperFirst } from 'es-toolkit';
import moment, { type Moment } from 'moment';
import 'moment/locale/vi.js';
import { toTimestamp, VIETNAM_OFFSET_MS, MINUTE_MS } from '../domain/dates';
import { toLunarDate } from '../domain/lunar';
import type { Language } from '../domain/schemas';
import { getCurrentLanguage, getTranslator } from '.';

const MILLION = 1_000_000;
const BILLION = 1_000_000_000;
const VIETNAMESE_LUNAR_MONTH_NAMES: Record<number, string> = { 1: 'Giêng', 12: 'Chạp' };

function toVietnamMoment(timestamp: number, language: Language): Moment {
  return moment(timestamp)
    .utcOffset(VIETNAM_OFFSET_MS / MINUTE_MS)
    .locale(language);
}

/** 20/11/2027, or 20 Nov 2027. */
export function formatDate(date: string, language: Language = getCurrentLanguage()): string {
  return toVietnamMoment(toTimestamp(date), language).format(
    language === 'vi' ? 'DD/MM/YYYY' : 'D MMM YYYY',
  );
}

/** 20/11, or 20 Nov. */
export function formatShortDate(date: string, language: Language = getCurrentLanguage()): string {
  return toVietnamMoment(toTimestamp(date), language).format(language === 'vi' ? 'DD/MM' : 'D MMM');
}

/** Thứ Bảy, 20/11/2027. */
export function formatLongDate(date: string, language: Language = getCurrentLanguage()): string {
  const weekday = toVietnamMoment(toTimestamp(date), language).format('dddd');
  return `${weekday.split(' ').map(upperFirst).join(' ')}, ${formatDate(date, language)}`;
}

/** 23 tháng 10 năm Đinh Mùi. */
export function formatLunarDate(date: string, language: Language = getCurrentLanguage()): string {
  const lunarDate = toLunarDate(date);
  const monthName = language === 'vi' ? VIETNAMESE_LUNAR_MONTH_NAMES[lunarDate.month] : undefined;
  return getTranslator(language)(lunarDate.leap ? 'common.lunarLeapDate' : 'common.lunarDate', {
    ...lunarDate,
    month: monthName ?? lunarDate.month,
  });
}

/** 11:00, in Vietnam time. */
export function formatTime(timestamp: number): string {
  return toVietnamMoment(timestamp, 'vi').format('HH:mm');
}

/** 2 giờ trước. A timestamp ahead of a slow clock counts as now. */
export function formatTimeAgo(
  timestamp: number,
  language: Language = getCurrentLanguage(),
): string {
  return toVietnamMoment(Math.min(timestamp, Date.now()), language).fromNow();
}

/** Does not use `Intl`, whose output on Hermes varies by operating system. */
export function formatNumber(value: number, language: Language = getCurrentLanguage()): string {
  const [groupSeparator, decimalSeparator] = language === 'vi' ? ['.', ','] : [',', '.'];
  const [integer = '', ...fraction] = String(value).split('.');
  return [integer.replace(/\B(?=(\d{3})+$)/g, groupSeparator), ...fraction].join(decimalSeparator);
}

/** 15.000.000 ₫. */
export function formatVnd(amount: number, language: Language = getCurrentLanguage()): string {
  return `${formatNumber(amount, language)}\u00a0₫`;
}

/** 186,5 triệu, for tiles and charts. */
export function formatShortVnd(amount: number, language: Language = getCurrentLanguage()): string {
  const t = getTranslator(language);
  if (Math.abs(amount) >= BILLION) {
    return t('common.billions', { amount: formatNumber(round(amount / BILLION, 2), language) });
  }
  return Math.abs(amount) >= MILLION
    ? t('common.millions', { amount: formatNumber(round(amount / MILLION, 1), language) })
    : formatVnd(amount, language);
}
