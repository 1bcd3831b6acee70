import sharp from 'sharp';
import { createId } from '../../src/domain/ids';
import { MEDIA_LIMITS } from '../../src/domain/media/media';
import type { UploadTicket } from '../../src/domain/media/upload';
import type { Account } from './accounts';
import { drawScene, SCENE_HEIGHT, SCENE_WIDTH } from './scenes';

/** Renders one of the drawn scenes as a JPEG. Each `variant` gives another picture. */
export function renderPhoto(variant: number, width: number = SCENE_WIDTH): Promise<Buffer> {
  return sharp(Buffer.from(drawScene(variant)))
    .resize(width)
    .jpeg({ quality: 70 })
    .toBuffer();
}

/** Uploads a drawn photo as the app would, and resolves to its confirmed media id. */
export async function uploadPhoto(uploader: Account, variant: number = 0): Promise<string> {
  const [original, preview] = await Promise.all([
    renderPhoto(variant),
    renderPhoto(variant, MEDIA_LIMITS.previewEdgePixels),
  ]);
  const tickets = await uploader.call('media.startUpload', {
    id: createId(),
    kind: 'photo',
    mimeType: 'image/jpeg',
    byteSize: original.length,
    width: SCENE_WIDTH,
    height: SCENE_HEIGHT,
    hasPreview: true,
  });
  await Promise.all([
    putObject(tickets.original, original),
    tickets.preview && putObject(tickets.preview, preview),
  ]);
  await uploader.call('media.confirmUpload', { mediaId: tickets.id });
  return tickets.id;
}

export function putObject({ url, headers }: UploadTicket, body: Buffer): Promise<Response> {
  return fetch(url, { method: 'PUT', headers, body: new Uint8Array(body) });
}
