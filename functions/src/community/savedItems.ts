import type { Cursor } from '../../../src/domain/community/cursor';
import { markerSchema, type Target } from '../../../src/domain/markers';
import type { OperationContext } from '../core/context';
import { NEWEST_FIRST, readQueryPage, type ResultPage } from './paging';
import { withViewer, type ViewerContext } from './viewer';

/** A handler that lists the caller's saved targets of one type, latest first. */
export function createSavedListHandler<Item>(
  targetType: Target['targetType'],
  getVisibleItems: (context: ViewerContext, targetIds: string[]) => Promise<Item[]>,
): (context: OperationContext, input: { cursor: Cursor | null }) => Promise<ResultPage<Item>> {
  return withViewer((context, { cursor }) =>
    readQueryPage({
      query: context.db
        .collection(`users/${context.user.id}/saved`)
        .where('targetType', '==', targetType),
      order: NEWEST_FIRST,
      cursor,
      schema: markerSchema,
      toItems: markers =>
        getVisibleItems(
          context,
          markers.map(marker => marker.targetId),
        ),
    }),
  );
}
