import { File } from "expo-file-system";

import { expoFileTransfer } from "@/platform/media/expoFileTransfer";

jest.mock("expo-file-system", () => ({
  Paths: {},
  File: class {
    static downloadFileAsync = jest.fn();
    parentDirectory = { create: jest.fn() };
  },
}));

function downloadWithFailure(message: string) {
  jest.mocked(File.downloadFileAsync).mockRejectedValue(new Error(message));
  return expoFileTransfer.downloadFile({
    url: "https://api.test/media/key",
    fileName: "copy",
    headers: {},
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  });
}

test.each([
  ["iOS", "Unable to download a file: response has status 401"],
  ["Android", "Unable to download a file: response has status: 401"],
])("a refused download on %s resolves to its status", async (_, message) => {
  expect(await downloadWithFailure(message)).toEqual({
    status: 401,
    uri: null,
  });
});

test("a download without a response rejects", async () => {
  await expect(downloadWithFailure("Network is down")).rejects.toThrow(
    "Network is down",
  );
});
