import { createStore } from "zustand/vanilla";

import { ApiError } from "@/api/ApiError";
import type { Authorizer } from "@/api/authorizer";
import type { components } from "@/api/schema.gen";
import type { Viewer } from "@/domain/records";

import { createBackoff } from "./backoff";

type ClientMessage = components["schemas"]["LiveClientMessage"];
type ServerMessage = components["schemas"]["LiveServerMessage"];

const SESSION_ENDED_CODE = 4401;
const MEMBERSHIP_ENDED_CODE = 4403;
const HANDSHAKE_TIMEOUT_MS = 15_000;

export interface Presence {
  auditId: string;
  questionId?: string;
}

export interface LiveState {
  isConnected: boolean;
  /** The other users in the audit named by `setPresence`. */
  viewers: readonly Viewer[];
}

export interface LiveClient {
  getState: () => LiveState;
  subscribe: (listener: () => void) => () => void;
  /** Connects, and reconnects after a failure, until `disconnect`. */
  connect: () => void;
  disconnect: () => void;
  /** Names what the user has open. It is sent again after each reconnection. */
  setPresence: (presence: Presence | null) => void;
}

export interface LiveClientOptions {
  url: string;
  companyId: string;
  authorize: Authorizer;
  openSocket: (url: string) => WebSocket;
  /** Called whenever the server may have records that the device lacks. */
  onChanged: () => void;
}

/** The span from one `connect` or retry to the close of its socket. */
interface Connection {
  socket: WebSocket | null;
  handshakeTimer?: ReturnType<typeof setTimeout>;
}

const DISCONNECTED: LiveState = { isConnected: false, viewers: [] };

function sendMessage(socket: WebSocket, message: ClientMessage): void {
  socket.send(JSON.stringify(message));
}

export function createLiveClient(options: LiveClientOptions): LiveClient {
  const { url, companyId, authorize, openSocket, onChanged } = options;
  const { getState, setState, subscribe } = createStore(() => DISCONNECTED);
  const backoff = createBackoff(() => void runConnection());
  let activeConnection: Connection | null = null;
  let presence: Presence | null = null;

  function sendPresence(): void {
    if (activeConnection?.socket && getState().isConnected) {
      sendMessage(activeConnection.socket, { type: "presence", ...presence });
    }
  }

  function handleMessage(connection: Connection, message: ServerMessage): void {
    if (message.type === "presence") {
      setState({ viewers: message.viewers ?? [] });
      return;
    }
    if (message.type === "ready") {
      clearTimeout(connection.handshakeTimer);
      backoff.reset();
      setState({ isConnected: true });
      sendPresence();
    }
    onChanged();
  }

  function closeSocket(connection: Connection): void {
    const { socket } = connection;
    clearTimeout(connection.handshakeTimer);
    if (socket) {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
      connection.socket = null;
      setState(DISCONNECTED);
    }
  }

  /** Resolves with the close code, or null if the server did not close it. */
  function runSocket(
    connection: Connection,
    token: string,
  ): Promise<number | null> {
    return new Promise((resolve) => {
      const finish = (closeCode: number | null) => {
        closeSocket(connection);
        resolve(closeCode);
      };
      const socket = openSocket(url);
      connection.socket = socket;
      connection.handshakeTimer = setTimeout(
        () => finish(null),
        HANDSHAKE_TIMEOUT_MS,
      );
      socket.onopen = () =>
        sendMessage(socket, { type: "authenticate", token, companyId });
      socket.onmessage = ({ data }) =>
        handleMessage(connection, JSON.parse(String(data)) as ServerMessage);
      socket.onclose = ({ code }) => finish(code);
    });
  }

  async function runConnection(): Promise<void> {
    const connection: Connection = { socket: null };
    activeConnection = connection;
    // A failure to renew the token is retried like any lost connection.
    const closeCode = await authorize(async (token) => {
      const code =
        activeConnection === connection
          ? await runSocket(connection, token)
          : null;
      if (code === SESSION_ENDED_CODE) {
        throw new ApiError("unauthenticated");
      }
      return code;
    }).catch(() => null);

    if (activeConnection !== connection) {
      return;
    }
    activeConnection = null;
    if (closeCode === MEMBERSHIP_ENDED_CODE) {
      onChanged();
    } else {
      backoff.schedule();
    }
  }

  return {
    getState,
    subscribe,
    connect() {
      if (!activeConnection) {
        backoff.reset();
        void runConnection();
      }
    },
    disconnect() {
      backoff.reset();
      if (activeConnection) {
        closeSocket(activeConnection);
        activeConnection = null;
      }
    },
    setPresence(nextPresence) {
      if (nextPresence?.auditId !== presence?.auditId) {
        setState({ viewers: [] });
      }
      presence = nextPresence;
      sendPresence();
    },
  };
}
