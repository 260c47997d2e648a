import { launchImageLibraryAsync } from "expo-image-picker";

import type { PhotoLibrary } from "./PhotoLibrary";

const MAX_SELECTION_COUNT = 20;

export const expoPhotoLibrary: PhotoLibrary = {
  async pickPhotos() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: true,
      selectionLimit: MAX_SELECTION_COUNT,
    });
    return assets?.map(({ uri }) => uri) ?? [];
  },
};
