// At four UTF-8 bytes per code point, this stays within the 255-byte limit of
// mobile file systems.
const MAX_STEM_LENGTH = 60;
const UNSAFE_CHARACTERS = /[\s\p{Cc}/\\:*?"<>|#%]+/gu;

/** Builds a file name that is valid on iOS, Android and Windows from `title`. */
export function createFileName(title: string, extension: string): string {
  const safeTitle = title.replace(UNSAFE_CHARACTERS, " ").replace(/^[ .]+/, "");
  const stem = [...safeTitle].slice(0, MAX_STEM_LENGTH).join("").trim();
  return `${stem || "Clausemark"}.${extension}`;
}
