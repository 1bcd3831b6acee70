export type MailMessage = { to: string; subject: string; text: string; replyTo?: string };

/** Sends plain-text mail from the server. Rejects when the provider does not accept the message. */
export interface MailService {
  sendMail(message: MailMessage): Promise<void>;
}
