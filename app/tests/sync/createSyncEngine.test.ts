import { ApiError } from "@/api/ApiError";

import { buildPage } from "../support/syncResponses";
import { openSyncFixture } from "./syncFixture";

describe("automatic sync", () => {
  async function openAutomaticFixture() {
    jest.useFakeTimers();
    const fixture = await openSyncFixture();
    fixture.engine.setAutomatic(true);
    await jest.advanceTimersByTimeAsync(0);
    return fixture;
  }

  test("sends a save without a tap", async () => {
    const { saveAnswerAt, listChanges } = await openAutomaticFixture();

    await saveAnswerAt(0, { result: "positive" });
    await jest.advanceTimersByTimeAsync(0);

    expect(await listChanges()).toEqual([]);
  });

  test("sends nothing while it is off", async () => {
    const { engine, push, saveAnswerAt } = await openAutomaticFixture();
    engine.setAutomatic(false);

    await saveAnswerAt(0, { result: "positive" });
    engine.requestSync();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(push).not.toHaveBeenCalled();
  });

  test("waits for a connection", async () => {
    const { engine, push, saveAnswerAt } = await openAutomaticFixture();
    engine.setOnline(false);
    await saveAnswerAt(0, { result: "positive" });
    await jest.advanceTimersByTimeAsync(120_000);
    expect(push).not.toHaveBeenCalled();

    engine.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(push).toHaveBeenCalledTimes(1);
  });

  test("retries a failure after a delay, not after each save", async () => {
    const { push, saveAnswerAt, listChanges } = await openAutomaticFixture();
    push.mockRejectedValueOnce(new ApiError("unavailable", 503));
    for (const index of [0, 1, 2]) {
      await saveAnswerAt(index, { result: "positive" });
      await jest.advanceTimersByTimeAsync(100);
    }
    expect(push).toHaveBeenCalledTimes(1);

    await jest.advanceTimersByTimeAsync(1500);

    expect(await listChanges()).toEqual([]);
  });

  test("ends with stop", async () => {
    const { engine, push, saveAnswerAt } = await openAutomaticFixture();

    await engine.stop();
    await saveAnswerAt(0, { result: "positive" });
    await jest.advanceTimersByTimeAsync(120_000);

    expect(push).not.toHaveBeenCalled();
  });
});

test("requests made during a sync share one further sync", async () => {
  const { engine, pull } = await openSyncFixture();
  const requests: Promise<void>[] = [];
  pull.mockImplementationOnce(() => {
    requests.push(engine.sync(), engine.sync(), engine.sync());
    return Promise.resolve(buildPage());
  });

  await engine.sync();
  await Promise.all(requests);

  expect(pull).toHaveBeenCalledTimes(2);
});

test("a success clears the error and sets the last sync time", async () => {
  const { engine, pull } = await openSyncFixture();
  const page = buildPage();
  pull.mockRejectedValueOnce(new ApiError("network")).mockResolvedValue(page);
  await engine.sync();
  expect(engine.getState()).toMatchObject({
    lastError: "network",
    lastSyncAt: null,
  });

  await engine.sync();

  expect(engine.getState()).toMatchObject({
    phase: "idle",
    lastError: null,
    lastSyncAt: page.serverTime,
  });
});

test("a defect is reported", async () => {
  const { engine, pull, reportError } = await openSyncFixture();
  const defect = new TypeError("page.answers is undefined");
  pull.mockRejectedValue(defect);

  await engine.sync();

  expect(reportError.mock.calls).toEqual([[defect]]);
});

test("a lost connection is not reported", async () => {
  const { engine, pull, reportError } = await openSyncFixture();
  pull.mockRejectedValue(new ApiError("network"));

  await engine.sync();

  expect(reportError).not.toHaveBeenCalled();
});
