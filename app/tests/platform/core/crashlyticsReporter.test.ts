import {
  getCrashlytics,
  recordError,
} from "@react-native-firebase/crashlytics";
import { inspect } from "node:util";

import { ApiError } from "@/api/ApiError";
import { createCrashlyticsReporter } from "@/platform/core/crashlyticsReporter";

import { queueChange } from "../../support/sessionActions";
import { createTestSession } from "../../support/testSession";

jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

type GlobalHandler = (error: unknown, isFatal?: boolean) => void;

const SECRET = "Gauge 17 is overdue";

const crashlyticsHandler = jest.fn<undefined, Parameters<GlobalHandler>>();
let globalHandler: GlobalHandler;
let rejectionTracker: { onUnhandled: (id: number, reason: unknown) => void };

/** Everything that was handed to Crashlytics, hidden properties included. */
const dumpReports = () =>
  inspect(
    [jest.mocked(recordError).mock.calls, crashlyticsHandler.mock.calls],
    {
      depth: null,
      showHidden: true,
      maxStringLength: null,
    },
  );

beforeEach(() => {
  jest.clearAllMocks();
  globalHandler = crashlyticsHandler;
  Object.assign(globalThis, {
    __DEV__: false,
    HermesInternal: {
      enablePromiseRejectionTracker: (tracker: typeof rejectionTracker) =>
        (rejectionTracker = tracker),
    },
    ErrorUtils: {
      getGlobalHandler: () => globalHandler,
      setGlobalHandler: (handler: GlobalHandler) => (globalHandler = handler),
    },
  });
});

test("does not touch Firebase in a build without its files", () => {
  createCrashlyticsReporter(false).recordError(new Error(), "sync");

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

test("reports the source, name, code and stack frames", () => {
  createCrashlyticsReporter(true).recordError(
    new ApiError("internal", 500),
    "sync",
  );

  expect(jest.mocked(recordError).mock.calls[0]?.[1]).toMatchObject({
    message: "sync: ApiError internal",
    stack: expect.stringContaining("crashlyticsReporter.test.ts"),
  });
});

test("reports an unhandled promise rejection without its message", () => {
  createCrashlyticsReporter(true);

  rejectionTracker.onUnhandled(1, new TypeError(SECRET));

  expect(jest.mocked(recordError).mock.calls[0]?.[1]).toMatchObject({
    message: "unhandled: TypeError",
  });
  expect(dumpReports()).not.toContain(SECRET);
});

describe.each([
  ["a message", new Error(`Failed query, params: ${SECRET}`)],
  [
    "a message that looks like a stack frame",
    new Error(`params:\n    at ${SECRET} 10:30:00`),
  ],
  [
    "a message that was replaced",
    Object.assign(new Error(`\n at ${SECRET}:1:1`), { message: "" }),
  ],
  ["a cause", new Error("Save failed", { cause: new Error(SECRET) })],
  ["a property", Object.assign(new Error(), { config: { data: SECRET } })],
  [
    "a name or a code",
    Object.assign(new Error(), { name: SECRET, code: SECRET }),
  ],
  ["a thrown string", SECRET],
  ["a thrown object", { note: SECRET }],
])("audit text in %s", (_description, error) => {
  test("is left out of a non-fatal report", () => {
    createCrashlyticsReporter(true).recordError(error, "sync");

    expect(recordError).toHaveBeenCalledTimes(1);
    expect(dumpReports()).not.toContain(SECRET);
  });

  test("is left out of an unhandled error's report", () => {
    createCrashlyticsReporter(true);

    globalHandler(error, true);

    expect(crashlyticsHandler).toHaveBeenCalledWith(expect.any(Error), true);
    expect(dumpReports()).not.toContain(SECRET);
  });
});

test("a failed sync is reported without audit text, names or tokens", async () => {
  const { session, server, core, workspace, user, tokens } =
    await createTestSession();
  Object.assign(core.crashReporter, createCrashlyticsReporter(true));
  await queueChange(session, SECRET);
  server.setRoute("POST /sync/changes", (request) => ({
    status: 500,
    body: { code: "internal", message: JSON.stringify([request, user]) },
  }));

  await workspace.sync.sync();

  expect(recordError).toHaveBeenCalled();
  for (const secret of [
    SECRET,
    user.displayName,
    user.email,
    tokens.sessionToken,
  ]) {
    expect(dumpReports()).not.toContain(secret);
  }
});
