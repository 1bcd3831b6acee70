export type ByteSource = {
  byteSize: number;
  /** Resolves to fewer bytes when `end` is past the end of the file. */
  readBytes(start: number, end: number): Promise<Uint8Array>;
};

/** `end` is exclusive. */
export type ByteRange = { start: number; end: number };

/** A range to overwrite with `header` followed by zeros. */
export type Erasure = ByteRange & { header: number[] };

/** Big-endian. */
export function decodeInteger(bytes: Uint8Array): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

/** Big-endian. */
export function encodeInteger(value: number, byteCount: number): number[] {
  return Array.from(
    { length: byteCount },
    (_byte, index) => Math.floor(value / 256 ** (byteCount - 1 - index)) % 256,
  );
}
