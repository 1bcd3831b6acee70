import { compact, sortBy } from 'es-toolkit';
import { html } from 'hono/html';
import { entryKindSchema, entrySchema } from '../../../src/domain/couple/space';
import { ALBUM_LIMITS } from '../../../src/domain/media/album';
import type { MediaRef } from '../../../src/domain/media/media';
import type { Language } from '../../../src/domain/schemas';
import { getTranslator } from '../../../src/i18n';
import { formatDate } from '../../../src/i18n/formatting';
import { getDocumentsById, parseDocuments } from '../core/documents';
import type { Handler } from '../core/serverArea';
import { listOwnerAlbums } from '../media/albumAccess';
import { listAlbumItems } from '../media/albumItems';
import { getExportFiles, getExportPath } from '../media/exportFiles';
import { mediaRecordSchema, type MediaRecord } from '../media/mediaRecord';
import { requireOwnSpace } from './spaces';

type Html = ReturnType<typeof html>;
type Article = { title: string; body?: string; date?: string | null; media: MediaRef[] };

/** One HTML page with every entry and album of the space. It shows media by their paths in the archive. */
export const exportSpace: Handler<'space.export'> = async context => {
  const { language } = context.user.settings;
  const t = getTranslator(language);
  const space = await requireOwnSpace(context);
  const entries = parseDocuments(
    await context.db.collection(`spaces/${space.id}/entries`).get(),
    entrySchema,
  );
  const albums = await Promise.all(
    (await listOwnerAlbums(context, { ownerType: 'couple', ownerId: space.id })).map(
      async ({ id, title }) => ({
        title,
        media: await listAlbumItems(context, {
          albumIds: [id],
          isApproved: true,
          limit: ALBUM_LIMITS.itemsPerAlbum,
        }),
      }),
    ),
  );
  const sections = [
    ...entryKindSchema.options.map(kind => ({
      heading: t(`spaceTab.${kind}`),
      articles: sortBy(
        entries.filter(entry => entry.kind === kind),
        ['date', 'createdAt'],
      ),
    })),
    { heading: t('spaceTab.albums'), articles: albums },
  ];
  const mediaIds = [...entries, ...albums].flatMap(({ media }) => media.map(({ id }) => id));
  const recordsById = await getDocumentsById(context.db, 'media', mediaIds, mediaRecordSchema);

  const page = await html`<!doctype html>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width" />
    <h1>${Object.values(space.memberNames).join(' & ')}</h1>
    <p>${t('space.exportPageHint')}</p>
    ${sections.map(
      ({ heading, articles }) =>
        html`<h2>${heading}</h2>
          ${articles.map(article => renderArticle(article, recordsById, language))}`,
    )}`;
  return {
    fileName: 'hai-ho.html',
    mimeType: 'text/html',
    base64: Buffer.from(page.toString()).toString('base64'),
    mediaFiles: await getExportFiles(context, [...recordsById.values()]),
  };
};

function renderArticle(
  { title, body, date, media }: Article,
  recordsById: Map<string, MediaRecord>,
  language: Language,
): Html {
  return html`<h3>${title}</h3>
    <p>${date && formatDate(date, language)}</p>
    <p style="white-space: pre-wrap">${body}</p>
    ${compact(media.map(({ id }) => recordsById.get(id))).map(renderMedia)}`;
}

function renderMedia(record: MediaRecord): Html {
  const path = getExportPath(record);
  return record.kind === 'video'
    ? html`<video src="${path}" height="160" controls preload="metadata"></video> `
    : html`<a href="${path}"><img src="${path}" alt="${path}" height="160" loading="lazy" /></a> `;
}
