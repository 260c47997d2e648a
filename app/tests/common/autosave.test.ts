import {
  clearAutosaves,
  createAutosaver,
  flushAutosaves,
} from "@/common/feedback/autosave";
import { RuleError } from "@/domain/RuleError";

beforeEach(() => {
  jest.useFakeTimers();
  clearAutosaves();
});

afterEach(() => jest.useRealTimers());

test("continuous typing does not postpone the save", async () => {
  const autosaver = createAutosaver();
  const save = jest.fn().mockResolvedValue(undefined);

  for (let keystroke = 0; keystroke < 5; keystroke++) {
    autosaver.schedule(save);
    await jest.advanceTimersByTimeAsync(100);
  }

  expect(save).toHaveBeenCalledTimes(1);
});

test("a failed save makes the flush reject", async () => {
  createAutosaver().schedule(() => Promise.reject(new Error("disk full")));

  await expect(flushAutosaves()).rejects.toThrow("could not be written");
});

test("a failed save is run again by the next flush", async () => {
  const autosaver = createAutosaver();
  const save = jest
    .fn()
    .mockRejectedValueOnce(new Error("disk full"))
    .mockResolvedValue(undefined);
  autosaver.schedule(save);
  await autosaver.flush();

  await flushAutosaves();

  expect(save).toHaveBeenCalledTimes(2);
});

test("a save that the rules refuse does not block later flushes", async () => {
  createAutosaver().schedule(() =>
    Promise.reject(new RuleError("audit_closed", "audit is closed")),
  );

  await expect(flushAutosaves()).resolves.toBeUndefined();
});
