import type { AxiosAdapter } from "axios";

export interface Network {
  isOnline(): boolean;
  /** Reports each transition. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
  /** Carries the API client's requests. */
  httpAdapter: AxiosAdapter;
  openSocket(url: string): WebSocket;
}
