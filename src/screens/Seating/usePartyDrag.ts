import { useRef, useState, type RefObject } from 'react';
import { Animated, type View } from 'react-native';
import type { Party } from '../../domain/planning/seatingPlan';

type Point = { absoluteX: number; absoluteY: number };
type Bounds = { x: number; y: number; width: number; height: number };

export type PartyDrag = {
  draggedParty: Party | null;
  hoveredTableId: string | null;
  /** The pointer's position within the view of `gridRef`. */
  position: Animated.ValueXY;
  /** The visible area of the tables. Cards that are scrolled out of it take no drop. */
  gridRef: RefObject<View | null>;
  /** Returns a function that unregisters the card. */
  registerTable(tableId: string, view: View | null): () => void;
  startDrag(party: Party): void;
  moveDrag(point: Point): void;
  /** A null `point` cancels the drag. */
  endDrag(party: Party, point: Point | null): void;
};

const OFFSCREEN = { x: -1_000, y: -1_000 };

export function usePartyDrag(onDrop: (party: Party, tableId: string) => void): PartyDrag {
  const [draggedParty, setDraggedParty] = useState<Party | null>(null);
  const [hoveredTableId, setHoveredTableId] = useState<string | null>(null);
  const [position] = useState(() => new Animated.ValueXY(OFFSCREEN));
  const gridRef = useRef<View>(null);
  const tableIdsByView = useRef(new Map<View | null, string>());
  // Measured once per drag, during which nothing scrolls.
  const boundsByView = useRef(new Map<View | null, Bounds>());

  function findTableId(point: Point): string | null {
    const isUnderPointer = (view: View | null): boolean =>
      containsPoint(boundsByView.current.get(view), point);
    const [, tableId = null] =
      [...tableIdsByView.current].find(([view]) => isUnderPointer(view)) ?? [];
    return isUnderPointer(gridRef.current) ? tableId : null;
  }

  return {
    draggedParty,
    hoveredTableId,
    position,
    gridRef,

    registerTable(tableId, view) {
      tableIdsByView.current.set(view, tableId);
      return () => {
        tableIdsByView.current.delete(view);
      };
    },

    startDrag(party) {
      boundsByView.current.clear();
      for (const view of [gridRef.current, ...tableIdsByView.current.keys()]) {
        view?.measure((_left, _top, width, height, x, y) =>
          boundsByView.current.set(view, { x, y, width, height }),
        );
      }
      position.setValue(OFFSCREEN);
      setDraggedParty(party);
    },

    moveDrag(point) {
      const grid = boundsByView.current.get(gridRef.current);
      if (grid) {
        position.setValue({ x: point.absoluteX - grid.x, y: point.absoluteY - grid.y });
      }
      setHoveredTableId(findTableId(point));
    },

    endDrag(party, point) {
      const tableId = point && findTableId(point);
      setDraggedParty(null);
      setHoveredTableId(null);
      if (tableId) {
        onDrop(party, tableId);
      }
    },
  };
}

function containsPoint(bounds: Bounds | undefined, { absoluteX, absoluteY }: Point): boolean {
  return (
    bounds !== undefined &&
    absoluteX >= bounds.x &&
    absoluteX < bounds.x + bounds.width &&
    absoluteY >= bounds.y &&
    absoluteY < bounds.y + bounds.height
  );
}
