import type { ServerFrame } from '@/lib/api/generated';

/** Replaces the global WebSocket. A test acts as the server through the `emit` methods. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  sentFrames: unknown[] = [];
  isClosed = false;
  onopen?: (() => void) | null;
  onmessage?: ((event: { data: string }) => void) | null;
  onclose?: ((event: { code: number }) => void) | null;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  static getLatest(): FakeWebSocket {
    const socket = FakeWebSocket.instances.at(-1);
    if (!socket) throw new Error('No WebSocket has been created');
    return socket;
  }

  send(json: string): void {
    this.sentFrames.push(JSON.parse(json));
  }

  close(): void {
    this.isClosed = true;
  }

  emitOpen(): void {
    this.onopen?.();
  }

  emitFrame(frame: ServerFrame): void {
    this.onmessage?.({ data: JSON.stringify(frame) });
  }

  emitClose(code = 1006): void {
    this.onclose?.({ code });
  }
}
