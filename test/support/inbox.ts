import { randomInt } from 'node:crypto';
import { standInsUrl } from '../../dev/environment';

/** The mail and SMS sent to `recipient`, newest first. */
export async function getInboxMessages(recipient) {
  return (await fetch(`${standInsUrl}/inbox/messages?to=${encodeURIComponent(recipient)}`)).json();
}

export async function getLatestCode(recipient) {
  const [message] = await getInboxMessages(recipient);
  return message.text.match(/\d{6}/)[0];
}

export function createRandomPhone() {
  return `+8491${randomInt(1_000_000, 10_000_000)}`;
}

export function getWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}
