import { createFileName } from "@/domain/fileName";

it.each([
  ["Auditoría ISO 9001", "Auditoría ISO 9001.xlsx"],
  ["../North: 50%\nplant?", "North 50 plant.xlsx"],
  ["///", "Clausemark.xlsx"],
  ["😀".repeat(100), `${"😀".repeat(60)}.xlsx`],
])("builds a valid file name from title %#", (title, expected) => {
  expect(createFileName(title, "xlsx")).toBe(expected);
});
