import { printAsync, printToFileAsync } from "expo-print";

import { createExpoPdfPlatform } from "@/platform/documents/expoPdfPlatform";

const mockDeleteFile = jest.fn();

jest.mock("expo-print", () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
}));
jest.mock("expo-file-system", () => ({
  File: class {
    bytes = () => Promise.resolve(Uint8Array.of(1));
    delete = mockDeleteFile;
  },
}));

const document = {
  name: "Report.pdf",
  html: "<p>Report</p>",
  layout: { width: 595, height: 842, margin: 46 },
};

function failPrinting(code: string) {
  jest
    .mocked(printAsync)
    .mockRejectedValue(Object.assign(new Error(code), { code }));
}

test("the PDF is shared under its name and its cache file is deleted", async () => {
  const shareFile = jest.fn();
  jest
    .mocked(printToFileAsync)
    .mockResolvedValue({ uri: "file:///cache/a.pdf", numberOfPages: 1 });

  await createExpoPdfPlatform(shareFile).sharePdf(document);

  expect(shareFile).toHaveBeenCalledWith({
    name: "Report.pdf",
    bytes: Uint8Array.of(1),
    mimeType: "application/pdf",
  });
  expect(mockDeleteFile).toHaveBeenCalled();
});

test("dismissing the print dialog is not an error", async () => {
  failPrinting("ERR_PRINT_INCOMPLETE");

  const printing = createExpoPdfPlatform(jest.fn()).printPdf(document);

  await expect(printing).resolves.toBeUndefined();
});

test("a failed print job is an error", async () => {
  failPrinting("ERR_PRINTING_JOB_FAILED");

  const printing = createExpoPdfPlatform(jest.fn()).printPdf(document);

  await expect(printing).rejects.toThrow("ERR_PRINTING_JOB_FAILED");
});
