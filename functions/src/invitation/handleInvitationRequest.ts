import type { Response as ExpressResponse } from 'express';
import type { Request as FunctionRequest } from 'firebase-functions/https';
import type { ServerContext } from '../core/context';

const FORWARDED_HEADERS = ['accept-encoding', 'content-type', 'cookie', 'user-agent'];
const MAX_BODY_BYTES = 100_000;

/** Serves everything under `/i/`, by adapting the function's request to the Fetch API of the site. */
export async function handleInvitationRequest(
  context: ServerContext,
  request: FunctionRequest,
  response: ExpressResponse,
): Promise<void> {
  if (request.rawBody?.length > MAX_BODY_BYTES) {
    response.sendStatus(413);
    return;
  }
  // Imported here, so that the other functions do not load the page on a cold start.
  const { invitationSite } = await import('./site/invitationSite');
  const result = await invitationSite.request(
    `${context.siteUrl}${request.url}`,
    {
      method: request.method,
      headers: Object.fromEntries(FORWARDED_HEADERS.map(name => [name, request.get(name) ?? ''])),
      body: request.method === 'POST' ? request.rawBody?.toString() : undefined,
    },
    context,
  );
  response
    .status(result.status)
    .set(Object.fromEntries(result.headers))
    .send(Buffer.from(await result.arrayBuffer()));
}
