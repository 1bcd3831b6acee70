/** `link` is the in-app path that a tap opens, such as `/projects/abc/guests`. */
export type PushMessage = { title: string; body: string; link: string };

/** The phone's side of a push provider. */
export interface PushService {
  /** Resolves to this installation's push token. */
  register(): Promise<string>;
  /** Reports messages that arrive while the app runs. Returns a function that unsubscribes. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}

/** The server's side of a push provider. */
export interface PushSender {
  /** Resolves to the tokens that the provider no longer knows, which the server then deletes. */
  sendPush(tokens: string[], message: PushMessage): Promise<{ invalidTokens: string[] }>;
}
