import type { ThemeId } from '../../../../../../src/domain/invitation/themes';
import { bronzeDrum } from './bronzeDrum';
import { doubleHappiness } from './doubleHappiness';
import { garden } from './garden';
import { lanterns } from './lanterns';
import { lotus } from './lotus';
import { minimal } from './minimal';

/** Each theme's layout. Its colors, typefaces and artwork are in `src/domain/invitation`. */
export const THEME_STYLES: Record<ThemeId, string> = {
  doubleHappiness,
  lotus,
  bronzeDrum,
  garden,
  lanterns,
  minimal,
};
