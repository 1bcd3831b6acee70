// The invitation page bundles this directory too, so it imports no library.
import type { ByteSource } from './byteRanges';
import { findMp4Metadata } from './mp4';
import { findWebmMetadata, isWebm } from './webm';

type FilePatch = { offset: number; bytes: Uint8Array<ArrayBuffer> };

const MAX_PATCH_SIZE = 256 * 1024;

/**
 * Resolves to the writes that erase a video's metadata, sorted by offset and without overlaps.
 * They keep the file's size, so its own offsets stay valid. Rejects when the format is unknown.
 */
export async function listMetadataPatches(source: ByteSource): Promise<FilePatch[]> {
  const erasures = await ((await isWebm(source))
    ? findWebmMetadata(source)
    : findMp4Metadata(source));
  const zeros = new Uint8Array(MAX_PATCH_SIZE);
  const patches: FilePatch[] = [];
  let previousEnd = 0;

  for (const { start, end, header } of erasures.sort((a, b) => a.start - b.start)) {
    if (end > source.byteSize) {
      throw new Error(`Metadata ends at offset ${end}, past the file size ${source.byteSize}`);
    }
    const isInsidePreviousErasure = start < previousEnd;
    if (!isInsidePreviousErasure) {
      patches.push({ offset: start, bytes: Uint8Array.from(header) });
      for (let offset = start + header.length; offset < end; offset += MAX_PATCH_SIZE) {
        patches.push({ offset, bytes: zeros.subarray(0, end - offset) });
      }
      previousEnd = end;
    }
  }
  return patches.filter(patch => patch.bytes.length > 0);
}
