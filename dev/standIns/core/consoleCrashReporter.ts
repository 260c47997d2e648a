import type { CrashReporter } from "@/platform/core/CrashReporter";

export const consoleCrashReporter: CrashReporter = {
  recordError: (error, source) => console.warn(`[${source}]`, error),
};
