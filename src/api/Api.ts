import type { OperationInput, OperationName, OperationOutput } from '../domain/operations';
import type { Language } from '../domain/schemas';

export type Unsubscribe = () => void;

/** The signed-in Firebase account, which may not have a user document yet. */
export type Identity = { userId: string; email: string | null; phone: string | null };

export type QueryFilter = [
  field: string,
  operator: '==' | '<' | '<=' | '>' | '>=' | 'array-contains',
  value: unknown,
];

/** A serializable description of a Firestore query, or of one document when `documentId` is set. */
export type DataSource<Item> = {
  collectionPath: string;
  documentId?: string;
  filters?: QueryFilter[];
  order?: [field: string, direction: 'asc' | 'desc'];
  limit?: number;
  /** Receives a document's fields and `id`, with top-level timestamps as epoch milliseconds. */
  parseItem(data: Record<string, unknown>): Item;
};

export type Observer<Item> = {
  /** Called only with results that the server has confirmed. `changedItems` are new since the last call. */
  onItems(items: Item[], changedItems: Item[]): void;
  /** The connection is down. The listener stays and calls `onItems` again when it is back. */
  onDisconnect(): void;
  /** The listener has ended. */
  onError(error: unknown): void;
};

export interface AuthApi {
  watchIdentity(listener: (identity: Identity | null) => void): Unsubscribe;
  /** While signed in, calls `listener` at once and for each new ID token, which is at least hourly. */
  watchIdToken(listener: () => void): Unsubscribe;
  signUpWithEmail(email: string, password: string): Promise<void>;
  signInWithEmail(email: string, password: string): Promise<void>;
  sendPasswordReset(email: string, language: Language): Promise<void>;
  /** Needs a recent sign-in. Signing in again as the same user keeps the session. */
  changePassword(newPassword: string): Promise<void>;
  requestPhoneCode(phone: string, language: Language): Promise<void>;
  verifyPhoneCode(phone: string, code: string): Promise<void>;
  hasModeratorRole(): Promise<boolean>;
  signOut(): Promise<void>;
}

export interface DatabaseApi {
  watchItems<Item>(source: DataSource<Item>, observer: Observer<Item>): Unsubscribe;
  fetchItems<Item>(source: DataSource<Item>): Promise<Item[]>;
  /** The three writes are for documents that the user owns; see `firestore.rules`. */
  setDocument(path: string, data: object): Promise<void>;
  updateDocument(path: string, fields: Record<string, unknown>): Promise<void>;
  deleteDocument(path: string): Promise<void>;
  /** On React Native the SDK does not notice that the network is back, and waits out its back-off. */
  reconnectDatabase(): Promise<void>;
}

/** Everything that the app asks of Firebase. Failures are `AppError`s. */
export interface Api extends AuthApi, DatabaseApi {
  callOperation<Name extends OperationName>(
    operation: Name,
    input: OperationInput<Name>,
  ): Promise<OperationOutput<Name>>;
}
