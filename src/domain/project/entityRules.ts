import { union } from 'es-toolkit';
import type { Mutation } from '../edits/edit';
import { buildDelete, buildUpdate } from '../edits/mutations';
import type { ProjectDraft } from '../edits/ProjectDraft';
import { AppError } from '../errors';
import {
  checkAcceptedAmount,
  checkPaymentItem,
  deleteItemPayments,
  detachDeletedVendor,
} from './budgetRules';
import type { CollectionName, Entity } from './collections';
import { createMergedGuestRule, transferGuestRecords } from './deskRules';
import { checkGuestSeats, checkTableChange } from './seatingRules';

/** `before` is undefined for a creation and `after` for a deletion. */
export type EntityChange<Name extends CollectionName> = {
  before: Entity<Name> | undefined;
  after: Entity<Name> | undefined;
};

/** Throws an `AppError` to refuse a change, or returns the mutations that must follow from it. */
export type EntityRule<Name extends CollectionName> = (
  change: EntityChange<Name>,
  draft: ProjectDraft,
) => Mutation[];

const ENTITY_RULES: { [Name in CollectionName]?: EntityRule<Name>[] } = {
  ceremonies: [checkCeremonyDeletion],
  guests: [checkGuestSeats, transferLinkHashes, transferGuestRecords],
  tables: [checkTableChange],
  budgetItems: [checkAcceptedAmount, deleteItemPayments],
  payments: [checkPaymentItem],
  vendors: [detachDeletedVendor],
  arrivals: [createMergedGuestRule('arrivals')],
  gifts: [createMergedGuestRule('gifts')],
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

/** The personal links of a merged guest identify the guest that they were merged into. */
function transferLinkHashes(
  { before, after }: EntityChange<'guests'>,
  draft: ProjectDraft,
): Mutation[] {
  const survivor = before && !after && draft.resolveEntity('guests', before.id);
  return survivor
    ? [
        buildUpdate('guests', survivor, {
          linkHashes: union(survivor.linkHashes, before.linkHashes),
        }),
      ]
    : [];
}
