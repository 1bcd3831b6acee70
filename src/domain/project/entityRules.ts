import type { Mutation } from '../edits/edit';
import { buildDelete } from '../edits/mutations';
import type { ProjectDraft } from '../edits/ProjectDraft';
import { AppError } from '../errors';
import type { CollectionName, Entity } from './collections';
import { checkGuestSeats, checkTableChange } from './seatingRules';

/** `before` is undefined for a creation and `after` for a deletion. */
export type EntityChange<Name extends CollectionName> = {
  before: Entity<Name> | undefined;
  after: Entity<Name> | undefined;
};

/** Throws an `AppError` to refuse a change, or returns the mutations that must follow from it. */
type EntityRule<Name extends CollectionName> = (
  change: EntityChange<Name>,
  draft: ProjectDraft,
) => Mutation[];

const ENTITY_RULES: { [Name in CollectionName]?: EntityRule<Name>[] } = {
  ceremonies: [checkCeremonyDeletion],
  guests: [checkGuestSeats],
  tables: [checkTableChange],
};

export function checkEntityRules<Name extends CollectionName>(
  collection: Name,
  change: EntityChange<Name>,
  draft: ProjectDraft,
): Mutation[] {
  const rules: EntityRule<Name>[] = ENTITY_RULES[collection] ?? [];
  return rules.flatMap(checkRule => checkRule(change, draft));
}

function checkCeremonyDeletion(
  { before, after }: EntityChange<'ceremonies'>,
  draft: ProjectDraft,
): Mutation[] {
  if (!before || after) {
    return [];
  }
  if (draft.countEntities('ceremonies') === 0) {
    throw new AppError('lastCeremony');
  }
  return draft
    .findEntities('tables', 'ceremonyId', before.id)
    .map(table => buildDelete('tables', table.id));
}
