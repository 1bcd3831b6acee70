import { listMetadataPatches } from '../../src/domain/media/videoMetadata';
import { LONGITUDE, readVideoWithLocation } from '../support/videos';

const LOCATION = `+21.0285+${LONGITUDE}/`;
const FRAMES = 'encoded frames';

function concatParts(...parts) {
  return Buffer.concat(parts.map(part => Buffer.from(part, 'latin1')));
}

function encodeUint32s(...values) {
  return Buffer.from(Uint32Array.from(values).buffer).swap32();
}

function buildBox(type, ...parts) {
  const payload = concatParts(...parts);
  return concatParts(encodeUint32s(8 + payload.length), type, payload);
}

function buildFreeBox(byteSize) {
  return buildBox('free', Buffer.alloc(byteSize - 8));
}

function buildMediaBox(handlerType, ...sampleTables) {
  return buildBox(
    'mdia',
    buildBox('hdlr', encodeUint32s(0, 0), handlerType),
    buildBox('minf', buildBox('stbl', ...sampleTables)),
  );
}

function buildMp4({ file = '', moov = '', trak = '', mdat = buildBox('mdat', FRAMES) } = {}) {
  return concatParts(
    buildBox('ftyp', 'isom'),
    mdat,
    buildBox('moov', buildBox('trak', buildMediaBox('vide'), trak), moov),
    file,
  );
}

function createSource(video) {
  return {
    byteSize: video.length,
    readBytes: jest.fn(async (start, end) => video.subarray(start, end)),
  };
}

async function removeMetadata(video) {
  const copy = Buffer.from(video);
  for (const { offset, bytes } of await listMetadataPatches(createSource(video))) {
    copy.set(bytes, offset);
  }
  return copy;
}

test.each([
  ['Android’s location', 'moov', buildBox('udta', buildBox('©xyz', LOCATION))],
  ['a 3GPP location', 'moov', buildBox('udta', buildBox('loci', LOCATION))],
  ['an iPhone’s location key', 'moov', buildBox('meta', buildBox('ilst', LOCATION))],
  ['a track’s location', 'trak', buildBox('udta', buildBox('©xyz', LOCATION))],
  ['a location that an editor left behind', 'moov', buildBox('free', LOCATION)],
  ['an XMP packet', 'file', buildBox('uuid', LOCATION)],
  ['a vendor’s box', 'file', buildBox('sefd', LOCATION)],
  ['a trailer that is not a box', 'file', Buffer.from(LOCATION)],
])('%s in the %s becomes a zeroed free box', async (_description, parent, metadata) => {
  expect(await removeMetadata(buildMp4({ [parent]: metadata }))).toEqual(
    buildMp4({ [parent]: buildFreeBox(metadata.length) }),
  );
});

test('metadata of a megabyte is erased to its end', async () => {
  const video = buildMp4({ moov: buildBox('udta', Buffer.alloc(1_000_000), LOCATION) });

  expect((await removeMetadata(video)).includes(LONGITUDE)).toBe(false);
});

test.each([
  [
    'a 64-bit size',
    concatParts(encodeUint32s(1), 'mdat', encodeUint32s(0, 16 + FRAMES.length), FRAMES),
  ],
  ['a size of 0', concatParts(encodeUint32s(0), 'mdat', FRAMES)],
  ['frames that resemble metadata', buildBox('mdat', buildBox('udta', FRAMES))],
])('media data with %s is unchanged', async (_description, mediaData) => {
  const video = buildMp4({ file: mediaData });

  expect(await removeMetadata(video)).toEqual(video);
});

test.each([
  ['a size table', encodeUint32s(0, 0, 3, 1, 3, 2)],
  ['a uniform size', encodeUint32s(0, 2, 3)],
])(
  'the samples of a data track with %s are zeroed between the frames',
  async (_description, sampleSizes) => {
    const mdat = buildBox('mdat', 'AAAA', FRAMES, 'BB', FRAMES);
    const chunkOffsets = ['AAAA', 'BB'].map(chunk => buildMp4({ mdat }).indexOf(chunk));
    const dataTrack = buildBox(
      'trak',
      buildMediaBox(
        'meta',
        buildBox('stco', encodeUint32s(0, 2, ...chunkOffsets)),
        // Chunk 1 has two samples, and chunk 2 has one.
        buildBox('stsc', encodeUint32s(0, 2), encodeUint32s(1, 2, 1), encodeUint32s(2, 1, 1)),
        buildBox('stsz', sampleSizes),
      ),
    );

    expect(await removeMetadata(buildMp4({ mdat, moov: dataTrack }))).toEqual(
      buildMp4({
        mdat: buildBox('mdat', Buffer.alloc(4), FRAMES, Buffer.alloc(2), FRAMES),
        moov: buildFreeBox(dataTrack.length),
      }),
    );
  },
);

test.each(['mp4', 'webm'])('an encoder’s %s file loses its location', async extension => {
  const video = readVideoWithLocation(extension);

  expect(video.includes(LONGITUDE)).toBe(true);
  expect((await removeMetadata(video)).includes(LONGITUDE)).toBe(false);
});

test('the media data is not read', async () => {
  const source = createSource(buildMp4({ mdat: buildBox('mdat', Buffer.alloc(1_000_000)) }));

  await listMetadataPatches(source);

  const readByteCount = source.readBytes.mock.calls.reduce(
    (sum, [start, end]) => sum + end - start,
    0,
  );
  expect(readByteCount).toBeLessThan(1_000);
});

test('a file of an unknown format is rejected', async () => {
  await expect(removeMetadata(Buffer.from(`RIFF....AVI ${LOCATION}`))).rejects.toThrow(
    'no moov box',
  );
});
