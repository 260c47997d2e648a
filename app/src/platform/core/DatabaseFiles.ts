import type { SqlConnection } from "./SqlConnection";

export interface DatabaseFiles {
  /** Opens or creates the database `name`. `keyHex` is a 256-bit key. */
  open(name: string, keyHex: string): Promise<SqlConnection>;
}
