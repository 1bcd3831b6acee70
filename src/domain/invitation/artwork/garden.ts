import {
  createBorder,
  createCirclePath,
  createEmblem,
  EMBLEM_CENTER,
  moveForward,
  repeatAround,
  type Artwork,
  type Placement,
  type Shape,
} from './ornament';

const SPRIG_STEM = 'M0 0Q-4 -60 14 -116';
const SPRIG_LEFT_LEAVES =
  'M-1 -18q-24 -4 -30 -28q24 4 30 28M0 -46q-22 -7 -25 -31q22 7 25 31M4 -74q-18 -9 -18 -30q18 9 18 30M12 -110q-4 -19 11 -31q5 18 -11 31';
const SPRIG_RIGHT_LEAVES =
  'M-1 -30q8 -24 33 -25q-8 23 -33 25M2 -60q10 -21 33 -19q-10 20 -33 19M7 -89q10 -17 29 -15q-10 17 -29 15';
const PETAL = 'M0 0C-17 -8 -13 -25 -3 -23Q0 -25 3 -23C13 -25 17 -8 0 0Z';
const STAMEN = createCirclePath(1.1, -4.5);
const HEART = 'M0 16C-30 -4 -14 -26 0 -10C14 -26 30 -4 0 16Z';

function createBouquet(sprigs: Placement[], blossoms: Placement[]): Shape[] {
  const petals = blossoms.flatMap(blossom => repeatAround(blossom, 5));
  return [
    { path: SPRIG_STEM, color: 'accent', strokeWidth: 1, opacity: 0.7, placements: sprigs },
    { path: SPRIG_LEFT_LEAVES, color: 'accent', opacity: 0.5, placements: sprigs },
    { path: SPRIG_RIGHT_LEAVES, color: 'accent', opacity: 0.28, placements: sprigs },
    { path: PETAL, color: 'background', placements: petals },
    { path: PETAL, color: 'secondary', opacity: 0.7, placements: petals },
    { path: STAMEN, color: 'accent', placements: petals },
  ];
}

const wreathSprigs = repeatAround(EMBLEM_CENTER, 10).map(spoke => ({
  ...moveForward(spoke, 80),
  rotation: (spoke.rotation ?? 0) + 98,
  scale: 0.46,
}));
const wreathBlossoms = repeatAround({ ...EMBLEM_CENTER, rotation: 50 }, 3).map(spoke => ({
  ...moveForward(spoke, 82),
  scale: 0.55,
}));

export const gardenArtwork: Artwork = {
  emblem: createEmblem([
    ...createBouquet(wreathSprigs, wreathBlossoms),
    { path: HEART, color: 'secondary', placements: [{ ...EMBLEM_CENTER, scale: 1.2 }] },
  ]),
  header: createBorder(
    150,
    createBouquet(
      [
        { x: 10, y: 8, rotation: 88 },
        { x: 0, y: 0, rotation: 126, scale: 0.85 },
        { x: 14, y: 4, rotation: 170, scale: 0.9 },
      ],
      [
        { x: 26, y: 26, scale: 1.1 },
        { x: 66, y: 12, rotation: 30, scale: 0.65 },
      ],
    ),
  ),
  footer: createBorder(
    150,
    createBouquet(
      [
        { x: 390, y: 142, rotation: 268 },
        { x: 400, y: 150, rotation: 306, scale: 0.85 },
        { x: 386, y: 146, rotation: 350, scale: 0.9 },
      ],
      [
        { x: 374, y: 124, scale: 1.1 },
        { x: 334, y: 138, rotation: 30, scale: 0.65 },
      ],
    ),
  ),
};
