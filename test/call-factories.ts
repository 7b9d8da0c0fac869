import { randomUUID } from 'node:crypto';

import type { CallCard, CallDetailResponse } from '@/lib/api/generated';

import { fakeServer } from './fake-server';
import { buildContact, buildNumber } from './inbox-factories';
import { buildUser } from './session-factories';

export const REMOTE_SDP = 'v=0\r\ns=gateway\r\n';

export const MISSED_CALL_FIELDS = {
  state: 'missed',
  endReason: 'cancelled',
  endedAt: new Date().toISOString(),
  ringingUserIds: [],
  remoteSdp: null,
} satisfies Partial<CallDetailResponse>;

/** Build an inbound call that rings the default user. */
export function buildCall(overrides: Partial<CallDetailResponse> = {}): CallDetailResponse {
  return {
    id: randomUUID(),
    conversationId: 'conversation-anna',
    numberId: buildNumber().id,
    contact: buildContact(),
    direction: 'in',
    state: 'ringing',
    endReason: null,
    startedAt: new Date().toISOString(),
    answeredAt: null,
    endedAt: null,
    durationSec: 0,
    userId: null,
    ringingUserIds: [buildUser().id],
    hasRemoteSdp: true,
    remoteSdp: REMOTE_SDP,
    isUnseen: false,
    message: null,
    recordingUrl: null,
    transcript: null,
    summary: null,
    version: 1,
    ...overrides,
  };
}

export function buildCallCard(overrides: Partial<CallCard> = {}): CallCard {
  return {
    id: randomUUID(),
    state: 'missed',
    endReason: 'cancelled',
    durationSec: 0,
    userId: null,
    outOfHoursResult: null,
    transcriptStatus: null,
    summary: null,
    summaryTranslations: null,
    ...overrides,
  };
}

/** Serves the routes of one call from memory. It emits no events. */
export class FakeServerCall {
  details: CallDetailResponse;

  constructor(overrides: Partial<CallDetailResponse> = {}) {
    this.details = buildCall(overrides);
    const ownership = { userId: buildUser().id, ringingUserIds: [] };
    const dialling = { direction: 'out', hasRemoteSdp: false, remoteSdp: null } as const;

    fakeServer.setResponse('GET /calls/[0-9a-f-]{36}', () => this.details);
    fakeServer.setResponse('POST /calls', ({ body }) =>
      this.updateDetails({ ...ownership, ...dialling, id: body.id }),
    );
    fakeServer.setResponse('POST /calls/:id/answer', () =>
      this.updateDetails({ ...ownership, state: 'answered' }),
    );
    fakeServer.setResponse('POST /calls/:id/tones');
  }

  updateDetails(changes: Partial<CallDetailResponse>): CallDetailResponse {
    this.details = { ...this.details, ...changes, version: this.details.version + 1 };
    return this.details;
  }
}
