import type { Entry } from "./values";

export interface Edit extends Entry {
  deviceIndex: number;
  /** The true time, without the device's skew. */
  timeMs: number;
  /** What the author saw. */
  previousValue: string;
  /** The queued change that carries it. */
  changeId: string;
}

/** What the users did, recorded outside the app and the server. */
export class Journal {
  /** In the order in which they were made. */
  readonly edits: Edit[] = [];
  /** The ids that the server's change log must hold in the current epoch. */
  readonly changeIds = new Set<string>();
  /** By `auditId:contentHash`, the content on screen at each Close. */
  readonly reviewedContents = new Map<string, string[]>();
  /** By evidence id. */
  readonly photos = new Map<string, { deviceIndex: number; content: Buffer }>();
}
