import {
  createBorder,
  createCirclePath,
  createEmblem,
  EMBLEM_CENTER,
  repeatAround,
  type Artwork,
  type PaintColor,
  type Placement,
  type Shape,
} from './ornament';

const LANTERN_BODY = 'M-9 0C-38 8 -30 42 -7 56H7C30 42 38 8 9 0Z';
const LANTERN_RIBS =
  'M-6 0C-23 10 -18 42 -5 56M6 0C23 10 18 42 5 56M-2 0C-7 12 -6 42 -1 56M2 0C7 12 6 42 1 56';
const LANTERN_CAPS = 'M-10 -4H10V1H-10ZM-8 55H8V60H-8ZM-2 66H2L4 86H-4Z';
const LANTERN_CORD = 'M0 -120V-4M0 60V66';
const HOUSE_WALL = 'M-36 0V-36H36V0Z';
const HOUSE_ROOF = 'M-47 -38Q-34 -40 -29 -54L-33 -60Q0 -53 33 -60L29 -54Q34 -40 47 -38L43 -33H-43Z';
const HOUSE_OPENINGS = 'M-7 0V-18Q0 -28 7 -18V0ZM-28 -23H-16V-11H-28ZM16 -23H28V-11H16Z';
const TILE_PETAL = 'M0 -12C-26 -34 -14 -58 0 -76C14 -58 26 -34 0 -12Z';
const TILE_OUTLINE = 'M-46 -46C-50 -84 -14 -82 0 -98C14 -82 50 -84 46 -46';

function createLanterns(color: PaintColor, placements: Placement[]): Shape[] {
  return [
    { path: createCirclePath(42, 27), color: 'secondary', opacity: 0.14, placements },
    { path: LANTERN_CORD, color: 'accent', strokeWidth: 1, placements },
    { path: LANTERN_BODY, color, placements },
    { path: LANTERN_RIBS, color: 'background', strokeWidth: 0.8, opacity: 0.6, placements },
    { path: LANTERN_CAPS, color: 'accent', placements },
  ];
}

const HOUSES = [
  { x: 22, y: 70, scale: 1 },
  { x: 86, y: 70, scale: 0.68 },
  { x: 135, y: 70, scale: 0.52 },
  { x: 177, y: 70, scale: 0.46 },
  { x: 219, y: 70, scale: 0.52 },
  { x: 262, y: 70, scale: 0.48 },
  { x: 312, y: 70, scale: 0.68 },
  { x: 378, y: 70, scale: 1.05 },
];

/** Hội An: silk lanterns, tiled roofs and a cement tile. */
export const lanternsArtwork: Artwork = {
  emblem: createEmblem([
    {
      path: TILE_OUTLINE,
      color: 'accent',
      strokeWidth: 1.5,
      placements: repeatAround(EMBLEM_CENTER, 4),
    },
    { path: TILE_PETAL, color: 'accent', placements: repeatAround(EMBLEM_CENTER, 4) },
    {
      path: TILE_PETAL,
      color: 'secondary',
      placements: repeatAround({ ...EMBLEM_CENTER, scale: 0.68 }, 8),
    },
    { path: createCirclePath(5), color: 'accent', placements: [EMBLEM_CENTER] },
  ]),
  header: createBorder(150, [
    ...createLanterns('accent', [
      { x: 38, y: 50, scale: 0.95 },
      { x: 150, y: 10, scale: 0.42 },
      { x: 306, y: 16, scale: 0.62 },
    ]),
    ...createLanterns('secondary', [
      { x: 98, y: 18, scale: 0.62 },
      { x: 252, y: 8, scale: 0.44 },
      { x: 364, y: 56, scale: 0.9 },
    ]),
  ]),
  footer: createBorder(70, [
    { path: HOUSE_WALL, color: 'secondary', placements: HOUSES },
    { path: HOUSE_ROOF + HOUSE_OPENINGS, color: 'accent', placements: HOUSES },
  ]),
};
