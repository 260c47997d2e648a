import { useState } from "react";

import { RuleError } from "@/domain/RuleError";

import { useAutosaver } from "./useAutosaver";
import { useKeepRefusedText } from "./useKeepRefusedText";
import { useWorkspace } from "./useWorkspace";

interface AutosavedTextOptions {
  /** Names the text on the Sync screen if the rules refuse to save it. */
  label: string;
  storedText: string;
  saveText: (text: string) => Promise<unknown>;
}

interface AutosavedText {
  text: string;
  changeText: (text: string) => void;
  flush: () => Promise<void>;
}

/**
 * Holds text being typed and saves it shortly after each change. A change of
 * `storedText`, such as a colleague's edit, shows once no edit is unsaved.
 * Text that the rules refuse, as after a colleague's Close, is kept for the
 * Sync screen.
 */
export function useAutosavedText({
  label,
  storedText,
  saveText,
}: AutosavedTextOptions): AutosavedText {
  const { store } = useWorkspace();
  const keepRefusedText = useKeepRefusedText();
  const autosaver = useAutosaver();
  const [refusedTextId] = useState(() => store.createId());
  const [text, setText] = useState(storedText);
  const [lastStoredText, setLastStoredText] = useState(storedText);
  if (storedText !== lastStoredText) {
    setLastStoredText(storedText);
    // A repository may trim; the space after the last typed word must stay.
    if (autosaver.isIdle() && storedText !== text.trim()) setText(storedText);
  }

  async function saveOrKeepText(changedText: string): Promise<void> {
    try {
      await saveText(changedText);
    } catch (error) {
      if (!(error instanceof RuleError) || changedText.trim() === "") {
        throw error;
      }
      await keepRefusedText(refusedTextId, {
        label,
        text: changedText,
        reason: error.code,
      });
    }
  }

  return {
    text,
    flush: autosaver.flush,
    changeText(changedText) {
      setText(changedText);
      autosaver.schedule(() => saveOrKeepText(changedText));
    },
  };
}
