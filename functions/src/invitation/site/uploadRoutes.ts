import { z } from 'zod';
import { createId } from '../../../../src/domain/ids';
import { uploadRequestSchema } from '../../../../src/domain/media/upload';
import { idSchema, nameSchema } from '../../../../src/domain/schemas';
import { parseInput } from '../../core/parseInput';
import { finishGuestUpload, startGuestUpload } from '../guestUploads';
import type { SiteRequest } from './pageContext';

const guestUploadRequestSchema = uploadRequestSchema.omit({ id: true });
const confirmationSchema = z.object({ mediaId: idSchema, uploaderName: nameSchema });

export async function receiveUploadRequest(http: SiteRequest): Promise<Response> {
  const request = parseInput(guestUploadRequestSchema, await readJson(http));
  return http.json(await startGuestUpload(http.env, http.var.page, { ...request, id: createId() }));
}

export async function receiveUploadConfirmation(http: SiteRequest): Promise<Response> {
  await finishGuestUpload(
    http.env,
    http.var.page,
    parseInput(confirmationSchema, await readJson(http)),
  );
  return http.json({});
}

/** Malformed JSON reads as null, which the schemas refuse as invalid input. */
function readJson({ req }: SiteRequest): Promise<unknown> {
  return req.json().catch(() => null);
}
