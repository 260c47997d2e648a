// Expo types every undeclared variable of `process.env` as `any`.
declare namespace NodeJS {
  interface ProcessEnv {
    API_PORT?: string;
    CHROMIUM_PATH?: string;
    CI?: string;
    DATABASE_URL?: string;
    E2E_API_URL?: string;
    E2E_PREVIEW_URL?: string;
    EXPO_PUBLIC_API_PORT?: string;
    INIT_CWD?: string;
    METRO_PORT?: string;
    PATH?: string;
    REDIS_URL?: string;
    REUSE_DEV_SERVERS?: string;
    SCREENSHOT_LOCALE?: string;
    SCREENSHOT_VIEWPORTS?: string;
  }
}

declare module "*.css";
