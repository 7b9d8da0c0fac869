import type { ServerFrame } from '@/lib/api/generated';

export type EventType = ServerFrame['type'];
type EventOfType<Type extends EventType> = Extract<ServerFrame, { type: Type }>;

const listeners = new Set<(frame: ServerFrame) => void>();

function hasType<Type extends EventType>(
  frame: ServerFrame,
  type: Type,
): frame is EventOfType<Type> {
  return frame.type === type;
}

/**
 * Call `handler` for each live or replayed event of `type`. An event can repeat after a restart,
 * so `handler` must be idempotent. Returns the unsubscribe function.
 */
export function subscribeToEvent<Type extends EventType>(
  type: Type,
  handler: (event: EventOfType<Type>) => void,
): () => void {
  function handleFrame(frame: ServerFrame) {
    if (hasType(frame, type)) handler(frame);
  }
  listeners.add(handleFrame);
  return () => listeners.delete(handleFrame);
}

export function publishEvent(frame: ServerFrame): void {
  listeners.forEach((listener) => listener(frame));
}
