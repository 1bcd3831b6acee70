import { pick } from 'es-toolkit';
import { html } from 'hono/html';
import { LIMITS } from '../../../../src/domain/limits';
import { MEDIA_LIMITS, type MediaView } from '../../../../src/domain/media/media';
import type { UploadSettings } from '../browser/uploads';
import { renderSubpage } from './document';
import { renderMediaGrid, renderSection, type Html, type PageContext } from './elements';
import { renderNameField } from './formElements';

export function renderAlbumSection(
  page: PageContext,
  items: MediaView[],
  acceptsUploads: boolean,
): Html | null {
  const { t, getPath } = page;
  if (items.length === 0 && !acceptsUploads) {
    return null;
  }
  const latestItems = html`${renderMediaGrid(page, items, 'album')}<a
      class="button outlined"
      href="${getPath('/album')}"
      >${t('cardForm.morePhotos')}</a
    >`;
  return renderSection(
    'album',
    t('cardForm.album'),
    html`${acceptsUploads && renderUploadForm(page)} ${items.length > 0 && latestItems}`,
  );
}

export function renderAlbumPage(page: PageContext, items: MediaView[]): Html {
  return renderSubpage(
    page,
    'album',
    renderSection('album', page.t('cardForm.album'), renderMediaGrid(page, items, 'album')),
  );
}

/** Uploading needs the script, which compresses each photo and sends it straight to the media store. */
function renderUploadForm({ t, guest, isPreview, getPath }: PageContext): Html {
  const settings: UploadSettings = {
    startPath: getPath('/uploads'),
    confirmPath: getPath('/uploads/confirm'),
    photoSizes: pick(MEDIA_LIMITS, ['photoEdgePixels', 'previewEdgePixels']),
    messages: {
      uploading: t('cardForm.uploading'),
      uploaded: t('cardForm.uploaded'),
      unreadable: t('errors.unsupportedMedia'),
      failed: t('errors.unreachable'),
      retry: t('common.retry'),
    },
  };
  return html`<p>${t('cardForm.uploadIntro')}</p>
    <noscript>${t('cardForm.uploadNeedsScript')}</noscript>
    <form id="upload" hidden data-settings="${JSON.stringify(settings)}">
      <fieldset class="fields" ${isPreview && 'disabled'}>
        ${renderNameField({ values: { uploaderName: guest?.name } }, { name: 'uploaderName', label: t('cardForm.uploaderName'), maxLength: LIMITS.nameLength })}
        <input type="file" accept="image/*,video/*" multiple hidden />
        <button class="button">${t('cardForm.chooseFiles')}</button>
      </fieldset>
      <ul aria-live="polite"></ul>
    </form>`;
}
