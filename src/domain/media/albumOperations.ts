import { z } from 'zod';
import type { OperationGroup } from '../operationDefinition';
import { createPageSchema, idSchema } from '../schemas';
import {
  ALBUM_LIMITS,
  albumAccessSchema,
  albumFieldsSchema,
  albumItemViewSchema,
  albumOwnerSchema,
  albumViewSchema,
} from './album';

const albumIdInputSchema = z.object({ albumId: idSchema });
const cursorSchema = z.string().max(200);
const itemPageSchema = createPageSchema(albumItemViewSchema, cursorSchema);
const albumChange = { output: z.void(), invalidates: ['album'] };
const itemsChange = {
  ...albumChange,
  input: albumIdInputSchema.extend({
    mediaIds: z.array(idSchema).min(1).max(ALBUM_LIMITS.itemsPerUpload),
  }),
};

export const albumOperations = {
  'album.list': {
    input: albumOwnerSchema,
    output: albumAccessSchema.extend({ albums: z.array(albumViewSchema) }),
  },
  'album.get': { input: albumIdInputSchema, output: albumViewSchema },
  'album.listItems': {
    input: albumIdInputSchema.extend({
      isApproved: z.boolean().default(true),
      cursor: cursorSchema.nullable(),
    }),
    output: itemPageSchema,
  },
  /** The user's albums that the caller may see, and the public photos of the user's wedding. */
  'album.listProfileItems': {
    input: z.object({ userId: idSchema, cursor: cursorSchema.nullable() }),
    output: itemPageSchema,
  },
  'album.save': {
    ...albumChange,
    input: albumIdInputSchema.extend({ ...albumOwnerSchema.shape, ...albumFieldsSchema.shape }),
  },
  'album.delete': { ...albumChange, input: albumIdInputSchema, timeoutMs: 120_000 },
  'album.addItems': itemsChange,
  'album.approveItems': itemsChange,
  'album.removeItems': itemsChange,
} satisfies OperationGroup;
