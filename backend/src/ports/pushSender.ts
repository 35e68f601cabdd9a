import type { PushMessage } from '@benchpot/domain/contract/notices';

export interface PushSender {
  /**
   * Resolves with `dead` if the push service no longer knows `deviceToken`, which deletes the
   * device. Rejects on any other failure, and the queue retries that one delivery.
   */
  send(deviceToken: string, message: PushMessage): Promise<'sent' | 'dead'>;
}
