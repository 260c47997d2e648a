import path from "node:path";

export const rootDirectory = path.resolve(__dirname, "../..");

export const apiPort = process.env.API_PORT ?? "8080";

export const metroPort = process.env.METRO_PORT ?? "8081";

export const databaseUrl =
  process.env.DATABASE_URL ??
  "postgres://postgres@127.0.0.1:5432/clausemark_dev";

if (!URL.canParse(databaseUrl)) {
  console.error(
    "DATABASE_URL must be postgres://user:password@host:port/name.",
  );
  process.exit(1);
}
