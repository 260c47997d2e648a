import { RuleError } from "@/domain/RuleError";

import { showError } from "./messages";

/** The longest time that typed text exists only in memory. */
const AUTOSAVE_DELAY_MS = 400;

type Save = () => Promise<unknown>;

export interface Autosaver {
  /** Replaces the scheduled save without extending its delay. */
  schedule: (save: Save) => void;
  flush: () => Promise<void>;
  isIdle: () => boolean;
  hasFailed: () => boolean;
}

const activeAutosavers = new Set<Autosaver>();

/**
 * Runs saves in order. A failure is shown to the user, and the save is kept for
 * the next flush unless the rules refused it.
 */
export function createAutosaver(): Autosaver {
  let scheduledSave: Save | null = null;
  let failedSave: Save | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastFlush = Promise.resolve();

  async function runScheduledSave(): Promise<void> {
    const save = scheduledSave;
    if (!save) return;
    try {
      await save();
    } catch (error) {
      showError(error);
      if (!(error instanceof RuleError)) {
        failedSave = save;
        return;
      }
    }
    if (scheduledSave !== save) return;
    scheduledSave = null;
    activeAutosavers.delete(autosaver);
  }

  const autosaver: Autosaver = {
    schedule(save) {
      scheduledSave = save;
      activeAutosavers.add(autosaver);
      timer ??= setTimeout(() => void autosaver.flush(), AUTOSAVE_DELAY_MS);
    },
    flush() {
      clearTimeout(timer);
      timer = undefined;
      lastFlush = lastFlush.then(runScheduledSave);
      return lastFlush;
    },
    isIdle: () => scheduledSave === null,
    hasFailed: () => failedSave === scheduledSave,
  };
  return autosaver;
}

/** Stores all text being typed. Call it before reading or closing the store. */
export async function flushAutosaves(): Promise<void> {
  await Promise.all(Array.from(activeAutosavers, ({ flush }) => flush()));
  if (Array.from(activeAutosavers).some(({ hasFailed }) => hasFailed())) {
    throw new Error("Typed text could not be written to the database.");
  }
}

/** Forgets the saves that failed in a workspace that has since closed. */
export function clearAutosaves(): void {
  activeAutosavers.clear();
}
