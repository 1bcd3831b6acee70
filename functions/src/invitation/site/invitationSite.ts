import { error as logError } from 'firebase-functions/logger';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { AppError, getErrorDetails } from '../../../../src/domain/errors';
import { translateError } from '../../../../src/i18n';
import { renderErrorPage } from '../page/errorPage';
import { sendCalendarFile, sendCoverPhoto, sendGiftImage, sendGiftQrCode } from './fileRoutes';
import { receiveReply, receiveWish } from './formRoutes';
import {
  getLanguage,
  providePageContext,
  type SiteEnvironment,
  type SiteRequest,
} from './pageContext';
import { sendAlbumPage, sendCardPage, sendWishesPage } from './pageRoutes';
import { receiveUploadConfirmation, receiveUploadRequest } from './uploadRoutes';

/** Media and uploads use the deployment's media store, whose origin is not known here. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "style-src 'unsafe-inline'",
  'img-src * blob: data:',
  'media-src * blob:',
  'connect-src *',
  "form-action 'self'",
  "base-uri 'none'",
].join('; ');

/** The public site. Its environment is the request's `ServerContext`. */
export const invitationSite = new Hono<SiteEnvironment>({ strict: false })
  .use(compress())
  .use(async (http, next) => {
    http.header('Cache-Control', 'private, no-cache');
    http.header('Content-Security-Policy', CONTENT_SECURITY_POLICY);
    http.header('Referrer-Policy', 'no-referrer');
    http.header('X-Robots-Tag', 'noindex');
    await next();
  })
  // Precedes `providePageContext`, because the card loads its context in parallel with its wishes.
  .get('/i/:token', http => sendCardPage(http))
  .use('/i/:token/*', providePageContext)
  .get('/i/:token/wishes', sendWishesPage)
  .get('/i/:token/album', sendAlbumPage)
  .get('/i/:token/cover', sendCoverPhoto)
  .get('/i/:token/calendar/:ceremonyId', sendCalendarFile)
  .get('/i/:token/gift-codes/:side', sendGiftQrCode)
  .get('/i/:token/gift-images/:mediaId', sendGiftImage)
  .get('/i/:token/rsvp', http => http.redirect(`${http.var.page.getPath()}#rsvp`))
  .post('/i/:token/rsvp', receiveReply)
  .post('/i/:token/wishes', receiveWish)
  .post('/i/:token/uploads', receiveUploadRequest)
  .post('/i/:token/uploads/confirm', receiveUploadConfirmation)
  .notFound(http => sendError(new AppError('notFound'), http))
  .onError(sendError);

function sendError(error: Error, http: SiteRequest): Response | Promise<Response> {
  const details = getErrorDetails(error);
  const language = getLanguage(http);
  if (error instanceof AppError) {
    http.status(details.code === 'notFound' ? 404 : 400);
  } else {
    logError('An invitation request failed', error);
    http.status(500);
  }
  return http.req.header('content-type') === 'application/json'
    ? http.json({ code: details.code, message: translateError(details, language) })
    : http.html(renderErrorPage(details, language));
}
