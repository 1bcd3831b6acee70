import { listMetadataPatches } from '../../../../src/domain/media/videoMetadata';

/** The result is made of slices that refer to `video`, so the file is not read into memory. */
export async function removeBlobMetadata(video: Blob): Promise<Blob> {
  const patches = await listMetadataPatches({
    byteSize: video.size,
    // Safari before 14 has no `Blob.arrayBuffer`.
    readBytes: async (start, end) =>
      new Uint8Array(await new Response(video.slice(start, end)).arrayBuffer()),
  });
  const parts: BlobPart[] = [];
  let previousEnd = 0;
  for (const { offset, bytes } of patches) {
    parts.push(video.slice(previousEnd, offset), bytes);
    previousEnd = offset + bytes.length;
  }
  return new Blob([...parts, video.slice(previousEnd)], { type: video.type });
}
