export interface Random {
  /** Cryptographically secure bytes. */
  getBytes(byteCount: number): Uint8Array;
  /** A UUIDv7. Ids from one process sort in creation order. */
  createId(): string;
}
