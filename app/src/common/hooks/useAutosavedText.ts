import { useState } from "react";

import { useAutosaver } from "./useAutosaver";

interface AutosavedText {
  text: string;
  changeText: (text: string) => void;
  flush: () => Promise<void>;
}

/**
 * Holds text being typed and saves it shortly after each change. A change of
 * `storedText`, such as a colleague's edit, shows once no edit is unsaved.
 */
export function useAutosavedText(
  storedText: string,
  saveText: (text: string) => Promise<unknown>,
): AutosavedText {
  const autosaver = useAutosaver();
  const [text, setText] = useState(storedText);
  const [lastStoredText, setLastStoredText] = useState(storedText);
  if (storedText !== lastStoredText) {
    setLastStoredText(storedText);
    // A repository may trim; the space after the last typed word must stay.
    if (autosaver.isIdle() && storedText !== text.trim()) setText(storedText);
  }

  return {
    text,
    flush: autosaver.flush,
    changeText(changedText) {
      setText(changedText);
      autosaver.schedule(() => saveText(changedText));
    },
  };
}
