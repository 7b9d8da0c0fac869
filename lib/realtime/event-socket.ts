import type { ServerFrame, SubscribeFrame } from '@/lib/api/generated';
import { getBackoffDelay } from '@/lib/async/backoff';
import { useSyncStore } from '@/lib/cache/sync-store';
import { getServices } from '@/lib/device/services';
import { refreshAccessToken } from '@/lib/session/access-token';
import { reloadSessionUser } from '@/lib/session/session-actions';
import { useSessionStore } from '@/lib/session/session-store';

import { useConnectionStore } from './connection-store';
import { applyFrame } from './frames';

const CLOSE_CODE_UNAUTHORIZED = 4401;
const CLOSE_CODE_FORBIDDEN = 4403;
const CONNECT_TIMEOUT_MS = 15_000;
/** The server sends a heartbeat every 25 seconds. */
const IDLE_TIMEOUT_MS = 60_000;
const OFFLINE_GRACE_PERIOD_MS = 3000;

type Timer = ReturnType<typeof setTimeout>;

/** The connection to /events. It resumes from lastEventId until `stop` is called. */
export class EventSocket {
  private socket?: WebSocket;
  private retryCount = 0;
  private isStopped = false;
  /** The idle timeout while a socket exists, and otherwise the delay before the next attempt. */
  private reconnectTimer?: Timer;
  private offlineTimer?: Timer;

  /** Replace the current socket, if any, without a backoff delay. */
  connect(): void {
    this.retryCount = 0;
    this.openSocket();
  }

  handleNetworkLoss(): void {
    useConnectionStore.setState({ status: 'offline' });
    this.scheduleReconnect();
  }

  stop(): void {
    this.isStopped = true;
    this.closeSocket();
    clearTimeout(this.offlineTimer);
    useConnectionStore.setState({ status: 'connecting' });
  }

  private openSocket(): void {
    this.closeSocket();
    const accessToken = useSessionStore.getState().session?.accessToken;
    if (!accessToken) return;

    const socket = new WebSocket(`${getServices().apiUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => {
      const { lastEventId } = useSyncStore.getState();
      socket.send(JSON.stringify({ accessToken, lastEventId } satisfies SubscribeFrame));
    };
    socket.onmessage = ({ data }) => this.handleFrame(JSON.parse(data));
    socket.onclose = ({ code }) => void this.handleClose(code, accessToken);
    this.socket = socket;
    this.restartIdleTimeout(CONNECT_TIMEOUT_MS);
  }

  private closeSocket(): void {
    clearTimeout(this.reconnectTimer);
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
      this.socket = undefined;
    }
    if (useConnectionStore.getState().status === 'offline') return;
    useConnectionStore.setState({ status: 'connecting' });
    this.offlineTimer ??= setTimeout(
      () => useConnectionStore.setState({ status: 'offline' }),
      OFFLINE_GRACE_PERIOD_MS,
    );
  }

  private handleFrame(frame: ServerFrame): void {
    this.restartIdleTimeout(IDLE_TIMEOUT_MS);
    clearTimeout(this.offlineTimer);
    this.offlineTimer = undefined;
    if (frame.type === 'sync.ready') {
      this.retryCount = 0;
      useConnectionStore.setState({ status: 'online' });
    }
    applyFrame(frame);
  }

  private async handleClose(code: number, accessToken: string): Promise<void> {
    this.closeSocket();
    // If either request fails, the next attempt gets the same close code and repeats it.
    await Promise.allSettled([
      code === CLOSE_CODE_UNAUTHORIZED && refreshAccessToken(accessToken),
      code === CLOSE_CODE_FORBIDDEN && reloadSessionUser(),
    ]);
    if (!this.isStopped && !this.socket) this.scheduleReconnect();
  }

  private restartIdleTimeout(timeoutMs: number): void {
    clearTimeout(this.reconnectTimer);
    this.reconnectTimer = setTimeout(() => this.scheduleReconnect(), timeoutMs);
  }

  private scheduleReconnect(): void {
    this.closeSocket();
    this.reconnectTimer = setTimeout(() => this.openSocket(), getBackoffDelay(this.retryCount));
    this.retryCount += 1;
  }
}
