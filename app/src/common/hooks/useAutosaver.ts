import { useEffect, useState } from "react";

import { createAutosaver, type Autosaver } from "@/common/feedback/autosave";

/** An autosaver that runs its scheduled save when the component unmounts. */
export function useAutosaver(): Autosaver {
  const [autosaver] = useState(createAutosaver);
  useEffect(() => () => void autosaver.flush(), [autosaver]);
  return autosaver;
}
