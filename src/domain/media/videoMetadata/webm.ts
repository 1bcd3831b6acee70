// WebM is a tree of EBML elements (RFC 8794), each with a variable-length id and size.
import { decodeInteger, encodeInteger, type ByteSource, type Erasure } from './byteRanges';

const EBML_HEADER_ID = 0x1a45dfa3;
const SEGMENT_ID = 0x18538067;
const TAGS_ID = 0x1254c367;
const VOID_ID = 0xec;
const MAX_HEADER_SIZE = 12;
/** The Void id, then an 8-byte size whose first byte is the length marker 0x01. */
const VOID_HEADER_SIZE = 9;

export async function isWebm(source: ByteSource): Promise<boolean> {
  return decodeInteger(await source.readBytes(0, 4)) === EBML_HEADER_ID;
}

/** Empties each Tags element. The element itself stays, because the seek index points to it. */
export async function findWebmMetadata(source: ByteSource): Promise<Erasure[]> {
  const erasures: Erasure[] = [];
  let offset = 0;
  while (offset < source.byteSize) {
    const header = await source.readBytes(offset, offset + MAX_HEADER_SIZE);
    const idBytes = sliceVariableInteger(header);
    const sizeBytes = sliceVariableInteger(header.subarray(idBytes.length));
    const id = decodeInteger(idBytes);
    const size = decodeSize(sizeBytes);
    const start = offset + idBytes.length + sizeBytes.length;

    if (id === TAGS_ID && size !== null && size >= VOID_HEADER_SIZE) {
      const voidHeader = [VOID_ID, 0x01, ...encodeInteger(size - VOID_HEADER_SIZE, 7)];
      erasures.push({ start, end: start + size, header: voidHeader });
    }
    // An element of unknown size can be passed only by reading its children.
    offset = id === SEGMENT_ID || size === null ? start : start + size;
  }
  return erasures;
}

/** Each leading zero bit of the first byte adds one byte to the length. */
function sliceVariableInteger(bytes: Uint8Array): Uint8Array {
  const leadingZeroCount = Math.clz32(bytes[0] ?? 0) - 24;
  return bytes.subarray(0, leadingZeroCount + 1);
}

/** Returns null for an unknown size, whose value bits are all 1. */
function decodeSize(bytes: Uint8Array): number | null {
  const lengthMarker = 2 ** (8 - bytes.length);
  const size = decodeInteger(
    bytes.map((byte, index) => (index === 0 ? byte - lengthMarker : byte)),
  );
  return size === 2 ** (7 * bytes.length) - 1 ? null : size;
}
