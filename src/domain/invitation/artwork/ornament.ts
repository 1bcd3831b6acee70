import { range, round } from 'es-toolkit';

export type PaintColor = 'accent' | 'secondary' | 'background';

/** `rotation` is in degrees, clockwise. */
export type Placement = { x: number; y: number; rotation?: number; scale?: number };

/** An SVG path that is drawn at each placement. It is stroked if it has a `strokeWidth`, or else filled. */
export type Shape = {
  path: string;
  color: PaintColor;
  placements: Placement[];
  strokeWidth?: number;
  opacity?: number;
};

/** Vector art as data, so that the page, the PDF and the app's theme picker draw the same picture. */
export type Ornament = { width: number; height: number; shapes: Shape[] };

/** `header` and `footer` span the top and bottom edges of the cover. */
export type Artwork = { emblem: Ornament; header?: Ornament; footer?: Ornament };

export const BORDER_WIDTH = 400;
export const EMBLEM_CENTER: Placement = { x: 100, y: 100 };

export function createEmblem(shapes: Shape[]): Ornament {
  return { width: 2 * EMBLEM_CENTER.x, height: 2 * EMBLEM_CENTER.y, shapes };
}

export function createBorder(height: number, shapes: Shape[]): Ornament {
  return { width: BORDER_WIDTH, height, shapes };
}

export function createCirclePath(radius: number, centerY: number = 0): string {
  const arc = `A${radius} ${radius} 0 1 0`;
  return `M${-radius} ${centerY}${arc} ${radius} ${centerY}${arc} ${-radius} ${centerY}Z`;
}

/** `count` copies of `center`, rotated evenly through a full turn. */
export function repeatAround(center: Placement, count: number): Placement[] {
  return range(count).map(index => ({
    ...center,
    rotation: round((center.rotation ?? 0) + (index * 360) / count, 1),
  }));
}

/** Moves `placement` by `distance` in the direction in which its own up axis points. */
export function moveForward(placement: Placement, distance: number): Placement {
  const { x, y, rotation = 0, scale = 1 } = placement;
  const radians = (rotation * Math.PI) / 180;
  return {
    ...placement,
    x: round(x + Math.sin(radians) * distance * scale),
    y: round(y - Math.cos(radians) * distance * scale),
  };
}

export function toSvgTransform({ x, y, rotation = 0, scale = 1 }: Placement): string {
  return `translate(${x} ${y}) scale(${scale}) rotate(${rotation})`;
}
