import { THEMES, type ThemeChoice } from '../../../../../src/domain/invitation/themes';
import { WEB_FONTS } from '../assets';
import { css } from './css';

/** The script adds `is-loaded`. The animation delay is the timeout for when it is off or slow. */
const deferralStyles = css`
  html:not(.is-loaded) {
    animation: system-fonts 0s 1.5s backwards;
  }
  @media (max-width: 959px) {
    html:not(.is-loaded) .card:not(:has(:target)) #inside {
      animation: skip-layout 0s 1.5s backwards;
    }
  }
  @keyframes skip-layout {
    from,
    to {
      content-visibility: hidden;
    }
  }
`;

/**
 * Defers the web fonts and the card's inside until the cover has loaded, so that they take neither
 * bandwidth nor layout time from it. A browser requests a web font only once it is in use.
 */
export function createFirstVisitStyles({ themeId }: ThemeChoice): string {
  const { nameTypeface, bodyTypeface } = THEMES[themeId];
  const systemFonts = `--name-font:${WEB_FONTS[nameTypeface].fallback};--body-font:${WEB_FONTS[bodyTypeface].fallback}`;
  return `${deferralStyles}@keyframes system-fonts{from,to{${systemFonts}}}`;
}
