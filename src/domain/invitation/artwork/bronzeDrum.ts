import { range } from 'es-toolkit';
import {
  BORDER_WIDTH,
  createBorder,
  createCirclePath,
  createEmblem,
  EMBLEM_CENTER,
  repeatAround,
  type Artwork,
} from './ornament';

const SUN_RAY = 'M0 0L-3.6 -15L0 -40L3.6 -15Z';
const LAC_BIRD =
  'M-32 -63L-15 -72Q-13 -76 -10 -75Q-5 -80 2 -82Q-5 -78 -8 -73Q-3 -70 2 -71Q8 -73 15 -69L34 -66L30 -64L31 -60L14 -66Q7 -64 1 -68Q-6 -68 -11 -70Z';
const LAC_BIRD_WINGS =
  'M2 -71Q5 -80 21 -80M5 -71Q8 -77 21 -77M8 -70Q11 -74 20 -74M2 -68Q4 -61 15 -59M6 -67Q8 -63 16 -62';
const SAWTOOTH = 'M-6.9 -87.7L0 -96L6.9 -87.7';
const RING_RADII = [43, 46, 56, 59, 85, 88, 96, 99];
const BAND_TILE = `M-10 -8H10M-10 8H10M-10 -11H10M-10 11H10M0 -4L20 4${createCirclePath(4)}${createCirclePath(0.6)}`;
const BAND_TILE_WIDTH = 20;

const band = createBorder(48, [
  {
    path: BAND_TILE,
    color: 'secondary',
    strokeWidth: 0.7,
    placements: range(0, BORDER_WIDTH + 1, BAND_TILE_WIDTH).map(x => ({ x, y: 24 })),
  },
]);

/** The face of a Đông Sơn drum: a sun, rings of dots, and Lạc birds flying counterclockwise. */
export const bronzeDrumArtwork: Artwork = {
  emblem: createEmblem([
    {
      path: RING_RADII.map(radius => createCirclePath(radius)).join(''),
      color: 'secondary',
      strokeWidth: 0.6,
      placements: [EMBLEM_CENTER],
    },
    { path: SUN_RAY, color: 'accent', placements: repeatAround(EMBLEM_CENTER, 14) },
    {
      path: createCirclePath(2.2, -51),
      color: 'secondary',
      strokeWidth: 0.7,
      placements: repeatAround(EMBLEM_CENTER, 36),
    },
    { path: LAC_BIRD, color: 'accent', placements: repeatAround(EMBLEM_CENTER, 6) },
    {
      path: LAC_BIRD_WINGS,
      color: 'accent',
      strokeWidth: 1,
      placements: repeatAround(EMBLEM_CENTER, 6),
    },
    {
      path: SAWTOOTH,
      color: 'secondary',
      strokeWidth: 0.7,
      placements: repeatAround(EMBLEM_CENTER, 40),
    },
  ]),
  header: band,
  footer: band,
};
