import {
  ImageManipulator,
  type ImageResult,
  SaveFormat,
} from "expo-image-manipulator";
import { captureRef } from "react-native-view-shot";

import type { ImageProcessor, JpegOptions } from "./ImageProcessor";

async function saveJpeg(
  uri: string,
  { maxSize, quality }: JpegOptions,
  base64: boolean,
): Promise<ImageResult> {
  // The load options downsample while decoding and never upscale.
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: maxSize,
    maxHeight: maxSize,
  });
  try {
    const image = await context.renderAsync();
    return await image
      .saveAsync({ format: SaveFormat.JPEG, compress: quality, base64 })
      .finally(() => image.release());
  } finally {
    context.release();
  }
}

export const expoImageProcessor: ImageProcessor = {
  encodeJpeg: (uri, options) => saveJpeg(uri, options, false),
  async encodeJpegBase64(uri, options) {
    const { base64, ...image } = await saveJpeg(uri, options, true);
    if (!base64) throw new Error("saveAsync returned no base64 content");
    return { ...image, base64 };
  },
  async captureView(view, options) {
    const dataUri = await captureRef(view, {
      format: "jpg",
      quality: 1,
      // On Android, `tmpfile` can write to external storage.
      result: "data-uri",
      // The default on iOS fails for a view that is larger than the screen.
      useRenderInContext: true,
    });
    return saveJpeg(dataUri, options, false);
  },
  capturePngBase64: (view) =>
    captureRef(view, {
      format: "png",
      result: "base64",
      useRenderInContext: true,
    }),
};
