import { consoleErrorLog } from "@/platform/core/consoleErrorLog";

test("the device log gets an error's name and not its message", () => {
  const warn = jest.spyOn(console, "warn").mockReturnValueOnce();

  consoleErrorLog.logError(new TypeError("Blocked exit"), "media");

  expect(warn.mock.calls).toMatchObject([[{ message: "media: TypeError" }]]);
});
