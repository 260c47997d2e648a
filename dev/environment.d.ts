// Expo types every undeclared variable of `process.env` as `any`.
declare namespace NodeJS {
  interface ProcessEnv {
    API_PORT?: string;
    DATABASE_URL?: string;
    EXPO_PUBLIC_API_PORT?: string;
    METRO_PORT?: string;
  }
}

declare module "*.css";
