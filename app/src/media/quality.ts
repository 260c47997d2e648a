import type { JpegOptions } from "@/platform/media/ImageProcessor";

export const MAX_VIDEO_DURATION_SEC = 120;
export const MAX_AUDIO_DURATION_SEC = 600;
/** Below the server's limit of 256 MiB. */
export const MAX_VIDEO_BYTE_SIZE = 200 * 1024 * 1024;

export type MediaQuality = "low" | "standard" | "high";

export interface QualityPreset {
  photo: JpegOptions;
  videoResolution: "480p" | "720p" | "1080p";
  videoBitRate: number;
  audioBitRate: number;
}

export const QUALITY_PRESETS: Record<MediaQuality, QualityPreset> = {
  low: {
    photo: { maxSize: 1280, quality: 0.6 },
    videoResolution: "480p",
    videoBitRate: 1_200_000,
    audioBitRate: 48_000,
  },
  standard: {
    photo: { maxSize: 2048, quality: 0.75 },
    videoResolution: "720p",
    videoBitRate: 3_000_000,
    audioBitRate: 64_000,
  },
  high: {
    photo: { maxSize: 2048, quality: 0.92 },
    videoResolution: "1080p",
    videoBitRate: 8_000_000,
    audioBitRate: 96_000,
  },
};
