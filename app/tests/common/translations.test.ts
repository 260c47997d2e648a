import { english } from "@/common/translations/en";
import { spanish } from "@/common/translations/es";

function listPlaceholders(value: unknown, path = ""): string[] {
  if (typeof value === "string") {
    return [...new Set(value.match(/(?<={{)\w+/g))].map(
      (name) => `${path}: ${name}`,
    );
  }
  return Object.entries(value as object).flatMap(([key, child]) =>
    listPlaceholders(child, `${path}.${key}`),
  );
}

test("Spanish uses the same placeholders as English", () => {
  expect(listPlaceholders(spanish).sort()).toEqual(
    listPlaceholders(english).sort(),
  );
});
