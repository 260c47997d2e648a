// Expo types every undeclared variable of `process.env` as `any`.
declare namespace NodeJS {
  interface ProcessEnv {
    API_URL?: string;
    APP_PROFILE?: string;
  }
}
