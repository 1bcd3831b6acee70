// What an adapter must do. Call these from a Jest test file with the deployment's own adapters.
import { setTimeout as delay } from 'node:timers/promises';
import { putObject } from '../../dev/sample/photos';
import { createId } from '../../src/domain/ids';

const TEXT = 'Kính mời cô Nguyễn Thị Hường <b>&</b>';
const BODY = Buffer.from('sixteen bytes...');

function createTicket(storage, fields = {}) {
  return storage.createUploadTicket({
    objectId: createId(),
    mimeType: 'image/jpeg',
    maxBytes: BODY.length,
    expiresAt: Date.now() + 60_000,
    ...fields,
  });
}

/** `getLatestMessage(to)` resolves to the `subject` and `text` that the recipient got. */
export function testMailService(mail, { recipient, getLatestMessage }) {
  test('MailService delivers Vietnamese text unchanged', async () => {
    await mail.sendMail({ to: recipient, subject: TEXT, text: TEXT });

    expect(await getLatestMessage(recipient)).toMatchObject({ subject: TEXT, text: TEXT });
  });
}

export function testSmsService(sms, { recipient, getLatestMessage }) {
  test('SmsService delivers Vietnamese text unchanged', async () => {
    await sms.sendSms({ to: recipient, text: TEXT });

    expect(await getLatestMessage(recipient)).toMatchObject({ text: TEXT });
  });
}

export function testPushService(pushService, pushSender) {
  const message = { title: 'Hai Họ', body: TEXT, link: '/notifications' };

  test('PushService receives what PushSender sends to its token', async () => {
    let unsubscribe;
    const received = new Promise(resolve => {
      unsubscribe = pushService.onMessage(resolve);
    });

    await pushSender.sendPush([await pushService.register()], message);

    expect(await received.finally(unsubscribe)).toEqual(message);
  });

  test('PushService returns the same token each time', async () => {
    expect(await pushService.register()).toBe(await pushService.register());
  });

  test('PushSender reports an unknown token', async () => {
    expect(await pushSender.sendPush(['unknown'], message)).toEqual({ invalidTokens: ['unknown'] });
  });
}

export function testMediaStorage(storage) {
  async function storeObject() {
    const ticket = await createTicket(storage);
    await putObject(ticket, BODY);
    return ticket;
  }

  const fetchObject = async (objectId, expiresAt = Date.now() + 60_000) =>
    fetch(await storage.createDownloadUrl(objectId, expiresAt));

  test('MediaStorage reports and serves what a ticket uploaded', async () => {
    const { objectId } = await storeObject();

    expect(await storage.getObjectInfo(objectId)).toEqual({
      byteSize: BODY.length,
      mimeType: 'image/jpeg',
    });
    expect(await (await fetchObject(objectId)).text()).toBe(BODY.toString());
  });

  test.each([
    ['a body over its size cap', { maxBytes: BODY.length - 1 }, {}],
    ['another content type', {}, { 'content-type': 'text/html' }],
  ])('a ticket refuses %s', async (_description, fields, headers) => {
    const ticket = await createTicket(storage, fields);

    await putObject({ ...ticket, headers: { ...ticket.headers, ...headers } }, BODY);

    expect(await storage.getObjectInfo(ticket.objectId)).toBeNull();
  });

  test('a ticket cannot overwrite its object', async () => {
    expect((await putObject(await storeObject(), BODY)).ok).toBe(false);
  });

  test('tickets and download URLs expire', async () => {
    const expiresAt = Date.now() + 1_000;
    const ticket = await createTicket(storage, { expiresAt });
    const url = await storage.createDownloadUrl((await storeObject()).objectId, expiresAt);

    await delay(expiresAt + 1_000 - Date.now());

    expect([(await putObject(ticket, BODY)).ok, (await fetch(url)).ok]).toEqual([false, false]);
  });

  test('equal arguments give an equal download URL', async () => {
    const expiresAt = Date.now() + 60_000;

    expect(await storage.createDownloadUrl('object', expiresAt)).toBe(
      await storage.createDownloadUrl('object', expiresAt),
    );
  });

  test('deleting an object is idempotent', async () => {
    const { objectId } = await storeObject();

    await storage.deleteObject(objectId);
    await storage.deleteObject(objectId);

    expect((await fetchObject(objectId)).ok).toBe(false);
  });
}

/** `fileUri` names a JPEG of at most 16 bytes that `mediaStore` can read. */
export function testMediaStore(mediaStore, storage, fileUri) {
  const uploadFile = (ticket, onProgress = jest.fn()) =>
    mediaStore.upload({ uri: fileUri, mimeType: 'image/jpeg', ticket }, onProgress);

  test('MediaStore uploads a file and reports its progress', async () => {
    const onProgress = jest.fn();

    const { id } = await uploadFile(await createTicket(storage), onProgress);

    expect(await storage.getObjectInfo(id)).not.toBeNull();
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('MediaStore rejects when the store refuses the file', async () => {
    await expect(uploadFile(await createTicket(storage, { maxBytes: 1 }))).rejects.toThrow();
  });

  test('MediaStore removes an upload', async () => {
    const { id } = await uploadFile(await createTicket(storage));

    await mediaStore.remove(id);

    expect(await storage.getObjectInfo(id)).toBeNull();
  });
}
