import type { Context } from 'hono';
import { getCookie, setCookie } from 'hono/cookie';
import { createMiddleware } from 'hono/factory';
import { DAY_MS } from '../../../../src/domain/dates';
import { AppError } from '../../../../src/domain/errors';
import { createId } from '../../../../src/domain/ids';
import { getInvitationPath } from '../../../../src/domain/invitation/links';
import { languageSchema, type Language } from '../../../../src/domain/schemas';
import { getTranslator } from '../../../../src/i18n';
import type { ServerContext } from '../../core/context';
import { requireLink, type LinkRecord } from '../linkRecord';
import type { PageContext } from '../page/elements';
import { loadVisit } from '../visit';

export type SiteEnvironment = { Bindings: ServerContext; Variables: { page: PageContext } };
export type SiteRequest = Context<SiteEnvironment>;

/** Firebase Hosting passes no other cookie to a function. */
const DEVICE_COOKIE = '__session';
const DEVICE_COOKIE_LIFETIME_SECONDS = (400 * DAY_MS) / 1000;

export function getLanguage({ req }: SiteRequest): Language {
  return languageSchema.catch('vi').parse(req.query('lang'));
}

export function requireRequestedLink({ req, env }: SiteRequest): Promise<LinkRecord> {
  return requireLink(env, req.param('token') ?? '');
}

export const providePageContext = createMiddleware<SiteEnvironment>(async (http, next) => {
  http.set('page', await loadPageContext(http, await requireRequestedLink(http)));
  await next();
});

/**
 * Resolves the visit and the device. The app passes its device id in the `device` parameter; a
 * browser gets a cookie, and its forms repeat the id in case cookies are blocked.
 */
export async function loadPageContext(http: SiteRequest, link: LinkRecord): Promise<PageContext> {
  const { req, env: context } = http;
  const appDeviceId = req.query('device');
  const knownDeviceId =
    appDeviceId || getCookie(http, DEVICE_COOKIE) || (await req.parseBody()).deviceId;
  const deviceId = String(knownDeviceId || createId());
  const visit = await loadVisit(context, link, deviceId);
  if (visit.isPreview && req.method === 'POST') {
    throw new AppError('forbidden');
  }
  // Not on a POST, with which another site could replace the cookie.
  if (!appDeviceId && req.method === 'GET') {
    setCookie(http, DEVICE_COOKIE, deviceId, {
      path: '/i',
      httpOnly: true,
      sameSite: 'Lax',
      secure: context.siteUrl.startsWith('https:'),
      maxAge: DEVICE_COOKIE_LIFETIME_SECONDS,
    });
  }

  const language = getLanguage(http);
  const keptQuery = {
    ...(language !== 'vi' && { lang: language }),
    ...(appDeviceId && { device: appDeviceId }),
  };
  return {
    ...visit,
    deviceId,
    language,
    t: getTranslator(language),
    now: context.now,
    siteUrl: context.siteUrl,
    isFirstVisit: !knownDeviceId,
    isAppleDevice: /iPhone|iPad|Macintosh/.test(req.header('user-agent') ?? ''),
    getPath(subpath = '', query = {}) {
      const search = new URLSearchParams({ ...keptQuery, ...query }).toString();
      return `${getInvitationPath(visit.token)}${subpath}${search && `?${search}`}`;
    },
  };
}
