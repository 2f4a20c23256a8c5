import {
  type ChangesFrame,
  HEARTBEAT_MS,
  LIVE_PATH,
  liveCloseCodes,
  type ReadyFrame,
  type ServerFrame,
  type Subscribe,
} from '@approval/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from './device.ts';
import type { Session } from './session.ts';

/** `starting` is the first attempt: nothing may be decided yet, but there is no cause for a banner. */
export type LiveStatus = 'starting' | 'online' | 'offline';

export type Live = {
  status: StoreApi<LiveStatus>;
  setNetwork(isConnected: boolean): void;
  /** Checks the connection at once, as after the app was in the background. */
  reconnect(): void;
  close(): void;
};

const SILENCE_MS = 2.5 * HEARTBEAT_MS;
const CONNECT_MS = 10_000;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 10_000;

export function connectLive(
  device: Device,
  session: Session,
  workspaceId: string,
  onFrame: (frame: ChangesFrame | ReadyFrame) => void,
): Live {
  const status = createStore<LiveStatus>(() => 'starting');
  let socket: WebSocket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let cursor: number | null = null;
  let sentToken: string | null = null;
  let failures = 0;
  let hasNetwork = true;
  let isClosed = false;

  function after(ms: number, action: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  }

  function hangUp(): void {
    const old = socket;
    socket = null;
    sentToken = null;
    clearTimeout(timer);
    old?.close();
  }

  function drop(): void {
    hangUp();
    status.setState('offline');
    // The jitter keeps a restarted server from meeting all its clients at once.
    if (!isClosed)
      after(
        Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2),
        connect,
      );
  }

  async function subscribe(current: WebSocket): Promise<void> {
    const accessToken = await session.accessToken().catch(() => null);
    if (socket !== current || accessToken === sentToken) return;
    if (!accessToken) return drop();
    sentToken = accessToken;
    current.send(JSON.stringify({ type: 'subscribe', accessToken, workspaceId, cursor } satisfies Subscribe));
  }

  function receive(current: WebSocket, frame: ServerFrame): void {
    after(SILENCE_MS, drop);
    if (frame.type === 'heartbeat') return void subscribe(current);
    cursor = frame.cursor;
    onFrame(frame);
    if (frame.type !== 'ready') return;
    failures = 0;
    if (hasNetwork) status.setState('online');
  }

  function connect(): void {
    hangUp();
    if (isClosed) return;
    const current = device.openSocket(session.state.getState().serverUrl.replace(/^http/, 'ws') + LIVE_PATH);
    socket = current;
    after(CONNECT_MS, drop);
    current.onopen = () => subscribe(current);
    current.onmessage = ({ data }) => socket === current && receive(current, JSON.parse(data));
    current.onclose = ({ code }) => {
      if (socket !== current) return;
      // The refresh finds out whether the session has ended, and which workspaces are left.
      if (code === liveCloseCodes.unauthenticated || code === liveCloseCodes.notAMember)
        void session.refresh();
      drop();
    };
  }

  connect();
  return {
    status,
    setNetwork(isConnected) {
      if (isConnected === hasNetwork) return;
      hasNetwork = isConnected;
      if (isConnected) connect();
      else drop();
    },
    reconnect() {
      // A socket that slept may look open and be dead, and nothing may be decided on what it last said.
      if (status.getState() === 'online') status.setState('starting');
      connect();
    },
    close() {
      isClosed = true;
      hangUp();
    },
  };
}
