import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, timestampSchema } from '../schemas';
import { arrivalFieldsSchema } from './arrival';
import {
  budgetItemFieldsSchema,
  budgetItemServerFieldsSchema,
  paymentFieldsSchema,
  vendorFieldsSchema,
} from './budget';
import { ceremonyFieldsSchema } from './ceremony';
import { giftFieldsSchema } from './gift';
import { guestFieldsSchema, guestServerFieldsSchema } from './guest';
import type { PermissionScope } from './permissions';
import { projectFieldsSchema, projectServerFieldsSchema } from './project';
import { tableFieldsSchema } from './table';
import { taskFieldsSchema } from './task';

const metadataSchema = z.object({
  id: idSchema,
  /** Increases with each write, so a client can tell which of two copies is newer. */
  revision: z.number().int(),
  isDeleted: z.literal(false),
  createdAt: timestampSchema,
  createdBy: idSchema.nullable(),
  /** The last edit of each field path. A path that is absent still has its initial value. */
  versions: z.record(z.string(), z.object({ editId: idSchema, editedAt: timestampSchema })),
});

const tombstoneSchema = metadataSchema.pick({ id: true, revision: true }).extend({
  isDeleted: z.literal(true),
  mergedInto: idSchema.nullable(),
});

type CollectionDefinition = {
  /** The fields that members may edit. Any other field of `entity` is written by the server. */
  fields: z.ZodObject;
  entity: z.ZodObject;
  scope: PermissionScope;
  /** The field that names an entity in toasts and in the list of refused edits. */
  labelField: string;
  maxCount: number;
};

/** The data that is cached and editable offline. `projects` stands for the project's own document. */
export const COLLECTIONS = {
  projects: {
    fields: projectFieldsSchema,
    entity: metadataSchema
      .extend(projectFieldsSchema.shape)
      .extend(projectServerFieldsSchema.shape),
    scope: 'couple',
    labelField: 'title',
    maxCount: 1,
  },
  ceremonies: {
    fields: ceremonyFieldsSchema,
    entity: metadataSchema.extend(ceremonyFieldsSchema.shape),
    scope: 'couple',
    labelField: 'title',
    maxCount: LIMITS.ceremoniesPerProject,
  },
  guests: {
    fields: guestFieldsSchema,
    entity: metadataSchema.extend(guestFieldsSchema.shape).extend(guestServerFieldsSchema.shape),
    scope: 'planning',
    labelField: 'name',
    maxCount: LIMITS.guestsPerProject,
  },
  tasks: {
    fields: taskFieldsSchema,
    entity: metadataSchema.extend(taskFieldsSchema.shape),
    scope: 'planning',
    labelField: 'title',
    maxCount: 2_000,
  },
  tables: {
    fields: tableFieldsSchema,
    entity: metadataSchema.extend(tableFieldsSchema.shape),
    scope: 'planning',
    labelField: 'label',
    maxCount: 4_000,
  },
  budgetItems: {
    fields: budgetItemFieldsSchema,
    entity: metadataSchema
      .extend(budgetItemFieldsSchema.shape)
      .extend(budgetItemServerFieldsSchema.shape),
    scope: 'money',
    labelField: 'category',
    maxCount: 500,
  },
  payments: {
    fields: paymentFieldsSchema,
    entity: metadataSchema.extend(paymentFieldsSchema.shape),
    scope: 'money',
    labelField: 'title',
    maxCount: 2_000,
  },
  vendors: {
    fields: vendorFieldsSchema,
    entity: metadataSchema.extend(vendorFieldsSchema.shape),
    scope: 'money',
    labelField: 'name',
    maxCount: 500,
  },
  arrivals: {
    fields: arrivalFieldsSchema,
    entity: metadataSchema.extend(arrivalFieldsSchema.shape),
    scope: 'planning',
    labelField: 'guestName',
    maxCount: 3 * LIMITS.guestsPerProject,
  },
  gifts: {
    fields: giftFieldsSchema,
    entity: metadataSchema.extend(giftFieldsSchema.shape),
    scope: 'money',
    labelField: 'giverName',
    maxCount: 2 * LIMITS.guestsPerProject,
  },
} satisfies Record<string, CollectionDefinition>;

type Collections = typeof COLLECTIONS;
type Entities = { [Name in keyof Collections]: z.output<Collections[Name]['entity']> };

export type CollectionName = keyof Collections;
export type Entity<Name extends CollectionName = CollectionName> = Entities[Name];
export type EntityInput<Name extends CollectionName> = Omit<
  z.input<Collections[Name]['entity']>,
  keyof typeof metadataSchema.shape
>;
export type Tombstone = z.infer<typeof tombstoneSchema>;
/** A stored document: a live entity or the tombstone of a deleted one. */
export type EntityRecord = Entity | Tombstone;

export type Project = Entity<'projects'>;
export type Ceremony = Entity<'ceremonies'>;
export type Guest = Entity<'guests'>;
export type Task = Entity<'tasks'>;
export type Table = Entity<'tables'>;
export type BudgetItem = Entity<'budgetItems'>;
export type Payment = Entity<'payments'>;
export type Vendor = Entity<'vendors'>;
export type Arrival = Entity<'arrivals'>;
export type Gift = Entity<'gifts'>;

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];
export const SUBCOLLECTION_NAMES = COLLECTION_NAMES.filter(name => name !== 'projects');
export const collectionNameSchema = z.enum(COLLECTION_NAMES);

export function parseRecord(
  collection: CollectionName,
  data: Record<string, unknown>,
): EntityRecord {
  return data.isDeleted ? tombstoneSchema.parse(data) : COLLECTIONS[collection].entity.parse(data);
}

export function getCollectionPath(projectId: string, collection: CollectionName): string {
  return collection === 'projects' ? 'projects' : `projects/${projectId}/${collection}`;
}
