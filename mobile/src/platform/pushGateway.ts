export interface PushGateway {
  register(deviceToken: string): Promise<void>;
  unregister(): Promise<void>;
  onMessage(handler: (message: { title: string; body: string; path: string }) => void): () => void;
}
