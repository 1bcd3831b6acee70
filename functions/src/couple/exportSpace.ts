import { sortBy } from 'es-toolkit';
import { html } from 'hono/html';
import { entryKindSchema, entrySchema } from '../../../src/domain/couple/space';
import { ALBUM_LIMITS } from '../../../src/domain/media/album';
import type { MediaRef } from '../../../src/domain/media/media';
import { getTranslator } from '../../../src/i18n';
import { formatDate } from '../../../src/i18n/formatting';
import type { OperationContext } from '../core/context';
import { parseDocuments } from '../core/documents';
import type { Handler } from '../core/serverArea';
import { listOwnerAlbums } from '../media/albumAccess';
import { listAlbumItems } from '../media/albumItems';
import { getMediaViews } from '../media/views';
import { requireOwnSpace } from './spaces';

type Article = { title: string; body?: string; date?: string | null; media: MediaRef[] };

/** One HTML page with every entry and album of the space. Its media links expire like all others. */
export const exportSpace: Handler<'space.export'> = async context => {
  const t = getTranslator(context.user.settings.language);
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

  const page = await html`<!doctype html>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width" />
    <h1>${Object.values(space.memberNames).join(' & ')}</h1>
    <p>${t('space.exportHint')}</p>
    ${await Promise.all(
      sections.map(
        async ({ heading, articles }) =>
          html`<h2>${heading}</h2>
            ${await Promise.all(articles.map(article => renderArticle(context, article)))}`,
      ),
    )}`;
  return {
    fileName: 'hai-ho.html',
    mimeType: 'text/html',
    base64: Buffer.from(page.toString()).toString('base64'),
  };
};

async function renderArticle(
  context: OperationContext,
  { title, body, date, media }: Article,
): Promise<string> {
  const views = await getMediaViews(context, media);
  return html`<h3>${title}</h3>
    <p>${date && formatDate(date, context.user.settings.language)}</p>
    <p style="white-space: pre-wrap">${body}</p>
    ${views.map(({ url, previewUrl, kind }) => html`<a href="${url}"><img src="${previewUrl}" alt="${kind}" height="160" loading="lazy" /></a>`)}`;
}
