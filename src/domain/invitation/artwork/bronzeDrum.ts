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
  'M-25 -67L-10 -73L-4 -77L-5 -73L1 -73L9 -81L13 -80L9 -72L25 -70L23 -64L9 -69L12 -62L8 -62L1 -69L-9 -70Z';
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
    { path: LAC_BIRD, color: 'accent', placements: repeatAround(EMBLEM_CENTER, 8) },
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
