/** `to` is in E.164 format. */
export type SmsMessage = { to: string; text: string };

/** Sends an SMS from the server. Rejects when the provider does not accept the message. */
export interface SmsService {
  sendSms(message: SmsMessage): Promise<void>;
}
