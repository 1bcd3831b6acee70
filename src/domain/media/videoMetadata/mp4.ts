// MP4, MOV and 3GP share the box structure of ISO/IEC 14496-12.
import {
  decodeInteger,
  encodeInteger,
  type ByteRange,
  type ByteSource,
  type Erasure,
} from './byteRanges';

type Box = ByteRange & { type: string; payloadStart: number; descendants: Box[] };

const HEADER_SIZE = 8;
const EXTENDED_HEADER_SIZE = 16;
/** The box type `free`, which players skip. */
const FREE_TYPE = [0x66, 0x72, 0x65, 0x65];
const CONTAINER_TYPES = ['moov', 'trak', 'mdia', 'minf', 'stbl'];
/** An allowlist, because vendors put the location in boxes of their own at this level. */
const PLAYBACK_ROOT_TYPES = ['ftyp', 'moov', 'mdat', 'moof', 'mfra', 'sidx', 'styp'];
/** `free` and `skip` can hold metadata that an editor has replaced. */
const METADATA_TYPES = ['udta', 'meta', 'uuid', 'free', 'skip'];
/** Drones and action cameras log their position in tracks of other handler types. */
const PLAYBACK_HANDLER_TYPES = ['vide', 'auxv', 'soun', 'tmcd'];

export async function findMp4Metadata(source: ByteSource): Promise<Erasure[]> {
  const rootBoxes = await readBoxes(source, 0, source.byteSize);
  const movieBoxes = requireBox(rootBoxes, 'moov').descendants;
  const erasures = [
    ...rootBoxes.filter(box => !PLAYBACK_ROOT_TYPES.includes(box.type)),
    ...movieBoxes.filter(box => METADATA_TYPES.includes(box.type)),
  ].map(toFreeBox);

  for (const track of movieBoxes.filter(box => box.type === 'trak')) {
    const handler = await readPayload(source, requireBox(track.descendants, 'hdlr'));
    if (!PLAYBACK_HANDLER_TYPES.includes(decodeType(handler, 8))) {
      if (movieBoxes.some(box => box.type === 'mvex')) {
        throw new Error('Data tracks in a fragmented MP4 file are not supported');
      }
      erasures.push(toFreeBox(track));
      for (const chunk of await listChunks(source, track)) {
        erasures.push({ ...chunk, header: [] });
      }
    }
  }
  return erasures;
}

async function readBoxes(
  source: ByteSource,
  parentStart: number,
  parentEnd: number,
): Promise<Box[]> {
  const boxes: Box[] = [];
  let start = parentStart;
  while (start + HEADER_SIZE <= parentEnd) {
    const header = await source.readBytes(start, start + EXTENDED_HEADER_SIZE);
    const type = decodeType(header, 4);
    const isExtended = decodeUint32(header, 0) === 1;
    const size = isExtended ? decodeInteger(header.subarray(HEADER_SIZE)) : decodeUint32(header, 0);
    const payloadStart = start + (isExtended ? EXTENDED_HEADER_SIZE : HEADER_SIZE);
    // A size of 0 extends to the parent's end. A trailer that is not a box is treated the same.
    const end = size < HEADER_SIZE ? parentEnd : Math.min(start + size, parentEnd);
    const children = CONTAINER_TYPES.includes(type)
      ? await readBoxes(source, payloadStart, end)
      : [];
    const descendants = children.flatMap(child => [child, ...child.descendants]);
    boxes.push({ type, start, payloadStart, end, descendants });
    start = end;
  }
  return boxes;
}

/** Resolves to the ranges of `mdat` that hold the samples of `track`. */
async function listChunks(source: ByteSource, { descendants }: Box): Promise<ByteRange[]> {
  const offsetBox = requireBox(descendants, 'stco', 'co64');
  const offsetSize = offsetBox.type === 'stco' ? 4 : 8;
  const chunkOffsets = await readPayload(source, offsetBox);
  const chunkRuns = await readPayload(source, requireBox(descendants, 'stsc'));
  const sampleSizes = await readPayload(source, requireBox(descendants, 'stsz'));

  // Each `stsc` entry holds a 1-based chunk number and the sample count of chunks from there on.
  const sampleCounts = new Map(
    listTableEntries(chunkRuns, 12).map(entry => [
      decodeUint32(entry, 0) - 1,
      decodeUint32(entry, 4),
    ]),
  );
  // `stsz` holds either one size for all samples, or 0 followed by a table.
  const uniformSize = decodeUint32(sampleSizes, 4);
  const sizes = listTableEntries(sampleSizes.subarray(4), 4).map(decodeInteger);

  let sampleIndex = 0;
  let sampleCount = 0;
  return listTableEntries(chunkOffsets, offsetSize).map((entry, chunkIndex) => {
    sampleIndex += sampleCount;
    sampleCount = sampleCounts.get(chunkIndex) ?? sampleCount;
    const start = decodeInteger(entry);
    const chunkSize =
      uniformSize > 0
        ? uniformSize * sampleCount
        : sizes.slice(sampleIndex, sampleIndex + sampleCount).reduce((sum, size) => sum + size, 0);
    return { start, end: start + chunkSize };
  });
}

/** The entries follow 8 bytes of version, flags and entry count. */
function listTableEntries(payload: Uint8Array, entrySize: number): Uint8Array[] {
  const entries: Uint8Array[] = [];
  for (let offset = 8; offset + entrySize <= payload.length; offset += entrySize) {
    entries.push(payload.subarray(offset, offset + entrySize));
  }
  return entries.slice(0, decodeUint32(payload, 4));
}

function toFreeBox({ start, end }: Box): Erasure {
  return { start, end, header: [...encodeInteger(end - start, 4), ...FREE_TYPE] };
}

function requireBox(boxes: Box[], ...types: string[]): Box {
  const box = boxes.find(({ type }) => types.includes(type));
  if (!box) {
    throw new Error(`The file has no ${types.join(' or ')} box`);
  }
  return box;
}

function readPayload(source: ByteSource, box: Box): Promise<Uint8Array> {
  return source.readBytes(box.payloadStart, box.end);
}

function decodeUint32(bytes: Uint8Array, offset: number): number {
  return decodeInteger(bytes.subarray(offset, offset + 4));
}

function decodeType(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}
