import { standInsUrl } from '../../dev/environment';
import { createLocalMediaStore, createLocalPushService } from '../../dev/standIns/clientStandIns';
import { createServerStandIns } from '../../dev/standIns/serverStandIns';
import {
  testMailService,
  testMediaStorage,
  testMediaStore,
  testPushService,
  testSmsService,
} from '../contracts/serviceContracts';
import { createRandomPhone, getInboxMessages } from '../support/inbox';

/** The part of XMLHttpRequest that the media stand-in uses. Node has none. */
globalThis.XMLHttpRequest = class {
  upload = {};
  headers = {};

  open(method, url) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  async send(body) {
    this.status = (
      await fetch(this.url, { method: this.method, headers: this.headers, body })
    ).status;
    this.upload.onprogress({ loaded: body.size, total: body.size });
    this.onloadend();
  }
};

const { mail, sms, media, push } = createServerStandIns(standInsUrl);
const getLatestMessage = async recipient => (await getInboxMessages(recipient))[0];

testMailService(mail, { recipient: 'contract@haiho.example', getLatestMessage });
testSmsService(sms, { recipient: createRandomPhone(), getLatestMessage });
testPushService(createLocalPushService(standInsUrl), push);
testMediaStorage(media);
testMediaStore(createLocalMediaStore(standInsUrl), media, 'data:image/jpeg;base64,/9j/2Q==');
