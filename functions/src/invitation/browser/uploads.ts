import { Semaphore } from 'es-toolkit';
import type { UploadTicket, UploadTickets } from '../../../../src/domain/media/upload';
import { createElement, requireElement } from './dom';
import { prepareFile, type PhotoSizes } from './prepareFile';

export type UploadSettings = {
  startPath: string;
  confirmPath: string;
  photoSizes: PhotoSizes;
  messages: Record<'uploading' | 'uploaded' | 'unreadable' | 'failed' | 'retry', string>;
};

type UploadJob = { settings: UploadSettings; file: File; uploaderName: string };

/** A failure that a retry would not cure. Its message is shown to the guest. */
class UploadRefusal extends Error {}

/** Bounds the memory that decoded photos take on a cheap phone. */
const uploadSlots = new Semaphore(2);

export function enableUploadForm(form: HTMLFormElement): void {
  const settings: UploadSettings = JSON.parse(form.dataset.settings ?? '');
  const nameInput = requireElement<HTMLInputElement>(form, '[name=uploaderName]');
  const fileInput = requireElement<HTMLInputElement>(form, '[type=file]');
  form.hidden = false;

  form.addEventListener('submit', event => {
    event.preventDefault();
    fileInput.click();
  });
  fileInput.addEventListener('change', () => {
    for (const file of fileInput.files ?? []) {
      const row = requireElement(form, 'ul').appendChild(createElement('li'));
      void runUploadInRow(row, { settings, file, uploaderName: nameInput.value });
    }
    fileInput.value = '';
  });
}

async function runUploadInRow(row: HTMLElement, job: UploadJob): Promise<void> {
  const { messages } = job.settings;
  const status = createElement('small', { textContent: messages.uploading });
  const progress = createElement('progress');
  row.textContent = job.file.name;
  row.append(status, progress);

  await uploadSlots.acquire();
  try {
    await uploadFile(job, progress);
    status.textContent = messages.uploaded;
  } catch (error) {
    status.className = 'error';
    if (error instanceof UploadRefusal) {
      status.textContent = error.message;
    } else {
      status.textContent = messages.failed;
      row.append(
        createElement('button', {
          type: 'button',
          className: 'button outlined',
          textContent: messages.retry,
          onclick: () => runUploadInRow(row, job),
        }),
      );
    }
  } finally {
    progress.remove();
    uploadSlots.release();
  }
}

async function uploadFile(
  { settings, file, uploaderName }: UploadJob,
  progress: HTMLProgressElement,
): Promise<void> {
  const { original, preview, ...details } = await prepareFile(file, settings.photoSizes).catch(() =>
    Promise.reject(new UploadRefusal(settings.messages.unreadable)),
  );
  const tickets = await postJson<UploadTickets>(settings.startPath, {
    ...details,
    mimeType: original.type,
    byteSize: original.size,
    hasPreview: preview !== null,
  });
  await Promise.all([
    putBlob(tickets.original, original, progress),
    preview && tickets.preview && putBlob(tickets.preview, preview),
  ]);
  await postJson(settings.confirmPath, { mediaId: tickets.id, uploaderName });
}

async function postJson<Result>(path: string, body: object): Promise<Result> {
  const response = await fetch(path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (response.status >= 500) {
    throw new Error(`POST returned status ${response.status}`);
  }
  const result = await response.json();
  if (!response.ok) {
    throw new UploadRefusal(result.message);
  }
  return result;
}

/** Uses `XMLHttpRequest`, because `fetch` does not report upload progress. */
async function putBlob(
  { url, headers }: UploadTicket,
  blob: Blob,
  progress?: HTMLProgressElement,
): Promise<void> {
  const request = new XMLHttpRequest();
  request.open('PUT', url);
  Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
  request.upload.addEventListener('progress', ({ loaded, total }) =>
    progress?.setAttribute('value', String(loaded / total)),
  );
  request.send(blob);
  await new Promise(resolve => request.addEventListener('loadend', resolve));
  if (request.status < 200 || request.status >= 300) {
    throw new Error(`PUT returned status ${request.status}`);
  }
}
