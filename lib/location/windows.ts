import type { SharingWindow } from '@/lib/api/generated';

function getEndTime({ end }: SharingWindow): number {
  return end === null ? Infinity : Date.parse(end);
}

export function findActiveWindow(windows: SharingWindow[], now: number): SharingWindow | undefined {
  return windows.find((window) => Date.parse(window.start) <= now && now < getEndTime(window));
}

export function listUpcomingStartTimes(windows: SharingWindow[], now: number): number[] {
  return windows.map(({ start }) => Date.parse(start)).filter((startTime) => startTime > now);
}

/** Return the first start or end after `now`, or Infinity. */
export function findNextBoundary(windows: SharingWindow[], now: number): number {
  const endTimes = windows.map(getEndTime).filter((endTime) => endTime > now);
  return Math.min(...listUpcomingStartTimes(windows, now), ...endTimes);
}
