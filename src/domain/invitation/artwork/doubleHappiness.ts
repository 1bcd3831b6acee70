import {
  createBorder,
  createCirclePath,
  createEmblem,
  EMBLEM_CENTER,
  repeatAround,
  type Artwork,
} from './ornament';

/** One half of the character 囍. */
const CHARACTER =
  'M-20 -38H20M0 -49V-27M-15 -27H15M-14 -16H14V-2H-14ZM-8 -2V12M8 -2V12M-24 12H24M-14 24H14V43H-14Z';
const SCALLOP = 'M-11.2 -85Q0 -103 11.2 -85';
const CORNER_KNOT = 'M0 62V20H20V0H62M10 38V0H0V10H38';

export const doubleHappinessArtwork: Artwork = {
  emblem: createEmblem([
    { path: createCirclePath(78), color: 'accent', opacity: 0.08, placements: [EMBLEM_CENTER] },
    {
      path: createCirclePath(78) + createCirclePath(82),
      color: 'secondary',
      strokeWidth: 1,
      placements: [EMBLEM_CENTER],
    },
    {
      path: SCALLOP,
      color: 'secondary',
      strokeWidth: 1.4,
      placements: repeatAround(EMBLEM_CENTER, 24),
    },
    {
      path: CHARACTER,
      color: 'accent',
      strokeWidth: 5.5,
      placements: [
        { x: 77, y: 101 },
        { x: 123, y: 101 },
      ],
    },
  ]),
  header: createBorder(90, [
    {
      path: CORNER_KNOT,
      color: 'secondary',
      strokeWidth: 1.5,
      placements: [
        { x: 24, y: 24, scale: 0.7 },
        { x: 376, y: 24, rotation: 90, scale: 0.7 },
      ],
    },
  ]),
  footer: createBorder(90, [
    {
      path: CORNER_KNOT,
      color: 'secondary',
      strokeWidth: 1.5,
      placements: [
        { x: 24, y: 66, rotation: 270, scale: 0.7 },
        { x: 376, y: 66, rotation: 180, scale: 0.7 },
      ],
    },
  ]),
};
