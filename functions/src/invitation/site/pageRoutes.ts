import { z } from 'zod';
import { idSchema } from '../../../../src/domain/schemas';
import { listGuestVisibleMedia } from '../../media/guestMedia';
import { getContentMediaViews } from '../draft';
import { renderAlbumPage } from '../page/album';
import { renderCardPage } from '../page/cardPage';
import type { FormFailure } from '../page/formElements';
import { renderWishesPage } from '../page/wishes';
import { listOwnReplies } from '../replies';
import { getTableLabels } from '../visit';
import { listVisibleWishes } from '../wishes';
import { loadPageContext, requireRequestedLink, type SiteRequest } from './pageContext';

const CONFIRMATION_LIFETIME_MS = 30_000;
const CARD_WISH_COUNT = 4;
const CARD_ALBUM_ITEM_COUNT = 6;
const WISH_PAGE_SIZE = 20;
const ALBUM_PAGE_ITEM_COUNT = 300;

const partyIndexSchema = z.coerce.number().int().min(0).catch(0);
const wishCursorSchema = z.object({ createdAt: z.coerce.number(), id: idSchema });

export function getPartyIndex({ req }: SiteRequest): number {
  return partyIndexSchema.parse(req.query('party'));
}

/** The confirmation expires, so that a forwarded address does not thank someone who sent nothing. */
function getSavedFormId({ req, env }: SiteRequest): string | undefined {
  return env.now - Number(req.query('savedAt')) < CONFIRMATION_LIFETIME_MS
    ? req.query('saved')
    : undefined;
}

/** With `failure`, the page shows the refused form with its values and the reason. */
export async function sendCardPage(http: SiteRequest, failure?: FormFailure): Promise<Response> {
  const context = http.env;
  const link = await requireRequestedLink(http);
  const [page, wishPage] = await Promise.all([
    loadPageContext(http, link),
    listVisibleWishes(context, link.projectId, CARD_WISH_COUNT),
  ]);
  const mayHaveReplied = page.guest !== null || !page.isFirstVisit;
  const [media, ownReplies, albumItems, tableLabels] = await Promise.all([
    getContentMediaViews(context, page.content),
    mayHaveReplied ? listOwnReplies(context, page) : [],
    listGuestVisibleMedia(context, page.project, CARD_ALBUM_ITEM_COUNT),
    getTableLabels(context, page),
  ]);
  const forms = { failure, savedFormId: getSavedFormId(http) };
  const acceptsUploads = page.settings.allowsGuestUploads && context.services.media !== undefined;
  return http.html(
    renderCardPage(page, {
      media,
      ownReplies,
      partyIndex: Math.min(getPartyIndex(http), ownReplies.length),
      wishPage,
      albumItems,
      acceptsUploads,
      tableLabels,
      forms,
    }),
    failure ? 400 : 200,
  );
}

export async function sendWishesPage(http: SiteRequest): Promise<Response> {
  const { page } = http.var;
  const cursor = wishCursorSchema.safeParse(http.req.query()).data;
  return http.html(
    renderWishesPage(
      page,
      await listVisibleWishes(http.env, page.project.id, WISH_PAGE_SIZE, cursor),
    ),
  );
}

export async function sendAlbumPage(http: SiteRequest): Promise<Response> {
  const { page } = http.var;
  return http.html(
    renderAlbumPage(
      page,
      await listGuestVisibleMedia(http.env, page.project, ALBUM_PAGE_ITEM_COUNT),
    ),
  );
}
