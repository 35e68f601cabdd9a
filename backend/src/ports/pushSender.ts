export interface PushSender {
  send(
    deviceToken: string,
    message: { title: string; body: string; path: string },
  ): Promise<'sent' | 'dead'>;
}
