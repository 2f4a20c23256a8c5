export type Storage = {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
};

/** What differs between a phone, a browser and a test. */
export type Device = {
  storage: Storage;
  /** Secure storage for the tokens. A browser has none, and leaves the refresh token to an HttpOnly cookie. */
  vault: { get(): Promise<string | null>; set(value: string | null): Promise<void> } | null;
  defaultServerUrl: string;
  fetch(url: string, request: RequestInit): Promise<Response>;
  openSocket(url: string): WebSocket;
  now(): number;
  newId(): string;
};

export function readJson<Value>(storage: Storage, key: string): Value | undefined {
  const text = storage.get(key);
  return text === undefined ? undefined : JSON.parse(text);
}
