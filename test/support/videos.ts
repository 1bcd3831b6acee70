import { readFileSync } from 'node:fs';

/** The longitude that the sample videos hold as text. */
export const LONGITUDE = '105.8542';

/** 0.4 s of VP9, 160 pixels wide. The MP4 has a location key and a position log as subtitles. */
export function readVideoWithLocation(extension) {
  return readFileSync(`test/cases/videos/with-location.${extension}`);
}
