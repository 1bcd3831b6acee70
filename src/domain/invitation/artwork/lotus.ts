import {
  createBorder,
  createCirclePath,
  createEmblem,
  EMBLEM_CENTER,
  type Artwork,
  type Placement,
  type Shape,
} from './ornament';

const PETAL = 'M0 0C-24 -16 -21 -52 0 -76C21 -52 24 -16 0 0Z';
const PETAL_VEINS = 'M0 -6V-52M-2 -6C-10 -20 -10 -36 -7 -48M2 -6C10 -20 10 -36 7 -48';
const STEM = 'M0 0C4 60 -10 130 2 260';
const LEAF =
  'M-56 2C-58 -12 -36 -20 -18 -19C-4 -25 22 -22 34 -17C54 -15 62 -2 52 7C44 19 20 17 6 20C-14 23 -52 18 -56 2Z';
const LEAF_VEINS = 'M0 0L-48 0M0 0L-32 -14M0 0L2 -19M0 0L32 -13M0 0L48 1M0 0L26 14M0 0L-22 16';
const RIPPLES = 'M-44 0H44M-26 8H26M-10 16H10';
/** Petal angles, from the back layer to the front one. */
const PETAL_LAYERS = [[-78, 78], [-52, 52], [-26, 26], [0]];

function createFlowers(flowers: Placement[], layers: number[][] = PETAL_LAYERS): Shape[] {
  return layers.flatMap((angles, layerIndex): Shape[] => {
    const placements = flowers.flatMap(flower =>
      angles.map(angle => ({ ...flower, rotation: (flower.rotation ?? 0) + angle })),
    );
    return [
      { path: PETAL, color: 'background', placements },
      { path: PETAL, color: 'accent', opacity: (layerIndex + 2) / 16, placements },
      { path: PETAL + PETAL_VEINS, color: 'accent', strokeWidth: 0.8, opacity: 0.7, placements },
    ];
  });
}

const POND_FLOWERS = [
  { x: 52, y: 66, rotation: 8, scale: 0.6 },
  { x: 346, y: 88, rotation: -10, scale: 0.48 },
];
const POND_BUDS = [{ x: 380, y: 40, rotation: 4, scale: 0.42 }];
const POND_LEAVES = [
  { x: 22, y: 116, rotation: -8 },
  { x: 112, y: 134, rotation: 4, scale: 0.7 },
  { x: 384, y: 126, rotation: 8, scale: 0.9 },
  { x: 300, y: 138, scale: 0.55 },
];

export const lotusArtwork: Artwork = {
  emblem: createEmblem([
    { path: createCirclePath(96), color: 'accent', opacity: 0.06, placements: [EMBLEM_CENTER] },
    ...createFlowers([{ x: 100, y: 128, scale: 1.1 }]),
    { path: RIPPLES, color: 'secondary', strokeWidth: 1.4, placements: [{ x: 100, y: 150 }] },
  ]),
  footer: createBorder(150, [
    {
      path: STEM,
      color: 'secondary',
      strokeWidth: 3.5,
      placements: [...POND_FLOWERS, ...POND_BUDS],
    },
    { path: LEAF, color: 'secondary', opacity: 0.75, placements: POND_LEAVES },
    { path: LEAF_VEINS, color: 'background', strokeWidth: 0.8, placements: POND_LEAVES },
    {
      path: RIPPLES,
      color: 'secondary',
      strokeWidth: 1,
      placements: [{ x: 206, y: 126, scale: 0.8 }],
    },
    ...createFlowers(POND_FLOWERS),
    ...createFlowers(POND_BUDS, [[-12, 12], [0]]),
  ]),
};
