import { createCirclePath, createEmblem, type Artwork } from './ornament';

const RING = createCirclePath(60);

export const minimalArtwork: Artwork = {
  emblem: createEmblem([
    { path: RING, color: 'accent', strokeWidth: 1.6, placements: [{ x: 62, y: 100 }] },
    { path: RING, color: 'secondary', strokeWidth: 1.6, placements: [{ x: 138, y: 100 }] },
  ]),
};
