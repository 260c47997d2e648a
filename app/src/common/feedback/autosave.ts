import { showError } from "./messages";

/** The longest time that typed text exists only in memory. */
const AUTOSAVE_DELAY_MS = 400;

type Save = () => Promise<unknown>;

interface Autosaver {
  /** Replaces the scheduled save without extending its delay. */
  schedule: (save: Save) => void;
  flush: () => Promise<void>;
  isIdle: () => boolean;
}

const activeAutosavers = new Set<Autosaver>();

/** Runs saves in order. A failed save is reported and kept for the next flush. */
export function createAutosaver(): Autosaver {
  let scheduledSave: Save | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastFlush = Promise.resolve();

  async function runScheduledSave(): Promise<void> {
    const save = scheduledSave;
    if (!save) return;
    try {
      await save();
    } catch (error) {
      showError(error);
      return;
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
  };
  return autosaver;
}

/** Stores all text being typed. Call it before reading or closing the store. */
export async function flushAutosaves(): Promise<void> {
  await Promise.all(Array.from(activeAutosavers, ({ flush }) => flush()));
}
