import type { UploadTicket } from '../domain/media/upload';

/** A file on the device, with the ticket that the server issued for it. */
export type UploadFile = { uri: string; mimeType: string; ticket: UploadTicket };

/** The phone's side of a media store. */
export interface MediaStore {
  /** `onProgress` receives a fraction from 0 to 1. Rejects when the transfer fails. */
  upload(
    file: UploadFile,
    onProgress: (fraction: number) => void,
  ): Promise<{ id: string; url: string }>;
  /** Cancels the upload with this id (the ticket's `objectId`) and discards what was sent. */
  remove(id: string): Promise<void>;
}

export type StoredObject = { byteSize: number; mimeType: string };

/** The server's side of a media store. Any store with signed URLs can implement it. */
export interface MediaStorage {
  /** The ticket allows one HTTP PUT of this type and at most `maxBytes`, and never an overwrite. */
  createUploadTicket(request: {
    objectId: string;
    mimeType: string;
    maxBytes: number;
    expiresAt: number;
  }): Promise<UploadTicket>;
  /** Resolves to null when nothing is stored under `objectId`. */
  getObjectInfo(objectId: string): Promise<StoredObject | null>;
  /** Equal arguments must give an equal URL, so that clients can cache the response. */
  createDownloadUrl(objectId: string, expiresAt: number): Promise<string>;
  /** Resolves also when the object does not exist. */
  deleteObject(objectId: string): Promise<void>;
}
