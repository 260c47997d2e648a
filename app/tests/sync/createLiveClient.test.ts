import { createAuthorizer } from "@/api/authorizer";
import { createLiveClient } from "@/sync/createLiveClient";

class FakeSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  sentMessages: unknown[] = [];
  isClosed = false;

  constructor(readonly url: string) {}

  send(data: string) {
    this.sentMessages.push(JSON.parse(data));
  }

  close() {
    this.isClosed = true;
  }

  receive(message: object) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  completeHandshake() {
    this.onopen?.();
    this.receive({ type: "ready" });
  }
}

const url = "wss://api.example.test/live";
const presence = { auditId: "audit", questionId: "question" };
const viewers = [{ userId: "colleague", ...presence }];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function connectClient() {
  const sockets: FakeSocket[] = [];
  const onChanged = jest.fn();
  let token = "first-token";
  const client = createLiveClient({
    url,
    companyId: "company",
    authorize: createAuthorizer({
      getSessionToken: () => token,
      renewSessionToken: () => Promise.resolve((token = "second-token")),
    }),
    openSocket(socketUrl) {
      const socket = new FakeSocket(socketUrl);
      sockets.push(socket);
      return socket as unknown as WebSocket;
    },
    onChanged,
  });
  client.connect();

  function getSocket() {
    const socket = sockets.at(-1);
    if (!socket) throw new Error("No socket was opened");
    return socket;
  }

  async function closeSocket(code: number, elapsedMs: number) {
    getSocket().onclose?.({ code });
    await jest.advanceTimersByTimeAsync(elapsedMs);
  }

  return { client, sockets, getSocket, closeSocket, onChanged };
}

test("the token travels in the first message, not in the URL", () => {
  const socket = connectClient().getSocket();

  socket.onopen?.();

  expect(socket.url).toBe(url);
  expect(socket.sentMessages).toEqual([
    { type: "authenticate", token: "first-token", companyId: "company" },
  ]);
});

test("ready and changed each ask for a pull", () => {
  const { getSocket, onChanged } = connectClient();

  getSocket().completeHandshake();
  getSocket().receive({ type: "changed" });

  expect(onChanged).toHaveBeenCalledTimes(2);
});

test("viewers are shown until the connection is lost", async () => {
  const { client, getSocket, closeSocket } = connectClient();
  getSocket().completeHandshake();
  getSocket().receive({ type: "presence", viewers });
  expect(client.getState()).toEqual({ isConnected: true, viewers });

  await closeSocket(1006, 0);

  expect(client.getState()).toEqual({ isConnected: false, viewers: [] });
});

test("presence is sent again after a reconnection", async () => {
  const { client, sockets, getSocket, closeSocket } = connectClient();
  getSocket().completeHandshake();
  client.setPresence(presence);

  await closeSocket(1006, 1500);
  getSocket().completeHandshake();

  expect(sockets[1]?.sentMessages[1]).toEqual({
    type: "presence",
    ...presence,
  });
});

test("the delay grows with each failed connection", async () => {
  const { sockets, closeSocket } = connectClient();
  await closeSocket(1006, 1500);

  await closeSocket(1006, 1999);
  expect(sockets).toHaveLength(2);

  await jest.advanceTimersByTimeAsync(1001);
  expect(sockets).toHaveLength(3);
});

test("an expired token is renewed", async () => {
  const { getSocket, closeSocket } = connectClient();

  await closeSocket(4401, 0);
  getSocket().onopen?.();

  expect(getSocket().sentMessages).toMatchObject([{ token: "second-token" }]);
});

test("an ended membership stops the reconnections", async () => {
  const { sockets, closeSocket } = connectClient();

  await closeSocket(4403, 600_000);

  expect(sockets).toHaveLength(1);
});

test("a socket that never becomes ready is replaced", async () => {
  const { sockets } = connectClient();

  await jest.advanceTimersByTimeAsync(16_500);

  expect(sockets.map((it) => it.isClosed)).toEqual([true, false]);
});

test("disconnect closes the socket for good", async () => {
  const { client, sockets } = connectClient();

  client.disconnect();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(sockets.map((it) => it.isClosed)).toEqual([true]);
});
