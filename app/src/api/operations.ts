import type { operations } from "./schema.gen";

interface JsonContent<Body> {
  content: { "application/json": Body };
}

export type RequestBody<Id extends keyof operations> = operations[Id] extends {
  requestBody: JsonContent<infer Body>;
}
  ? Body
  : never;

export type ResponseBody<Id extends keyof operations> =
  operations[Id]["responses"] extends { 200: JsonContent<infer Body> }
    ? Body
    : undefined;

export type QueryParameters<Id extends keyof operations> = NonNullable<
  operations[Id]["parameters"]["query"]
>;
