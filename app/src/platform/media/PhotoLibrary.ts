export interface PhotoLibrary {
  /** Resolves to cache copies of the chosen photos, or none after Cancel. */
  pickPhotos(): Promise<string[]>;
}
