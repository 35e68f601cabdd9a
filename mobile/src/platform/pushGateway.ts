import type { PushMessage } from '@benchpot/domain/contract/notices';

export interface PushGateway {
  /** Returns the token by which the server's `PushSender` addresses this installation. */
  getDeviceToken(): Promise<string>;
  /** Starts receiving messages sent to `deviceToken`. Must be idempotent. */
  register(deviceToken: string): Promise<void>;
  /** Stops receiving messages. */
  unregister(): Promise<void>;
  /** A background task must await `handler`. Returns a function that removes it. */
  onMessage(handler: (message: PushMessage) => Promise<void>): () => void;
}
