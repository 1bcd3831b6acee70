import { z } from 'zod';
import { audienceSchema } from '../account/user';
import { idSchema, nameSchema, timestampSchema } from '../schemas';
import { mediaViewSchema } from './media';

export const ALBUM_LIMITS = {
  albumsPerOwner: 30,
  itemsPerAlbum: 5_000,
  itemsPerUpload: 30,
  itemsPerGuest: 50,
} as const;

/** `ownerId` is the id of a project, a user or a couple space. */
export const albumOwnerSchema = z.object({
  ownerType: z.enum(['project', 'user', 'couple']),
  ownerId: idSchema,
});

export const albumFieldsSchema = z.object({
  title: nameSchema,
  /** Applies to a user's album. A project's albums follow its `photoAudience`. */
  audience: audienceSchema.default('friends'),
  /** The ceremony that a project's album shows. */
  ceremonyId: idSchema.nullable().default(null),
});

/** `albums/{id}`. The wedding album has an empty title, and clients show a translated one. */
export const albumSchema = albumFieldsSchema.extend({
  ...albumOwnerSchema.shape,
  id: idSchema,
  title: z.string(),
  createdAt: timestampSchema,
});

export const albumAccessSchema = z.object({
  canAdd: z.boolean(),
  /** May create, edit and delete albums, and review guests' uploads. */
  canManage: z.boolean(),
});

export const albumViewSchema = albumSchema.extend({
  ...albumAccessSchema.shape,
  coverUrl: z.string().nullable(),
  itemCount: z.number().int(),
  /** Guests' uploads that await approval. Always 0 for those who cannot review them. */
  pendingCount: z.number().int(),
});

export const albumItemViewSchema = mediaViewSchema.extend({
  guestName: z.string(),
  canRemove: z.boolean(),
});

export type AlbumOwner = z.infer<typeof albumOwnerSchema>;
export type Album = z.infer<typeof albumSchema>;
export type AlbumAccess = z.infer<typeof albumAccessSchema>;
export type AlbumView = z.infer<typeof albumViewSchema>;
export type AlbumItemView = z.infer<typeof albumItemViewSchema>;

const WEDDING_ALBUM_PREFIX = 'wedding_';

/** Every project has this album, without a document of its own. Guests' uploads go into it. */
export function getWeddingAlbum(projectId: string): Album {
  return {
    id: `${WEDDING_ALBUM_PREFIX}${projectId}`,
    ownerType: 'project',
    ownerId: projectId,
    title: '',
    audience: 'onlyMe',
    ceremonyId: null,
    createdAt: 0,
  };
}

/** Returns null unless `albumId` names a wedding album. */
export function parseWeddingAlbumId(albumId: string): Album | null {
  const [, projectId] = albumId.match(`^${WEDDING_ALBUM_PREFIX}(.+)$`) ?? [];
  return projectId ? getWeddingAlbum(projectId) : null;
}
