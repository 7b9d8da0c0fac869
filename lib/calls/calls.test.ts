import { openURL } from 'expo-linking';

import type { FakeSystemCallScreen } from '@/dev/fakes/fake-system-call-screen';
import { getServices } from '@/lib/device/services';
import { useDialogStore } from '@/lib/feedback/dialogs';
import { showToast } from '@/lib/feedback/toasts';
import { usePlaybackStore } from '@/lib/files/playback';
import { useConnectionStore } from '@/lib/realtime/connection-store';
import { publishEvent } from '@/lib/realtime/events';
import { endSession, startSession } from '@/lib/session/session-store';
import { buildCall, FakeServerCall, MISSED_CALL_FIELDS, REMOTE_SDP } from '@/test/call-factories';
import { fakeServer } from '@/test/fake-server';
import { buildSession } from '@/test/session-factories';

import { answerIncomingCall } from './answering';
import { endCall, sendTones, setMuted } from './call-controls';
import { getActiveCall } from './call-store';
import { startOutgoingCall } from './dialling';
import { startCallEvents } from './server-events';
import { handleSystemCallEvent } from './system-events';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));
jest.mock('@/lib/feedback/toasts');

let serverCall: FakeServerCall;
let callScreen: FakeSystemCallScreen;
let stopCallEvents: () => void;

const flushTasks = () => jest.advanceTimersByTimeAsync(10);
const getConnection = () => getServices().webRtc.lastConnection;

async function dialNumber(phoneNumber = '0612345678') {
  void startOutgoingCall({ numberId: 'number-service', phoneNumber }, phoneNumber);
  await flushTasks();
  return getActiveCall()?.id;
}

async function emitCallEvent(type, changes = {}) {
  publishEvent({ id: 1, type, data: serverCall.updateDetails(changes) });
  await flushTasks();
}

async function reconnectSocket(activeCall) {
  fakeServer.setResponse('GET /calls/active', { items: [activeCall] });
  publishEvent({ type: 'sync.ready', lastEventId: 1 });
  await flushTasks();
}

beforeEach(() => {
  jest.clearAllMocks();
  startSession(buildSession());
  useConnectionStore.setState({ status: 'online' });
  serverCall = new FakeServerCall();
  callScreen = getServices().systemCallScreen;
  stopCallEvents = startCallEvents();
});

afterEach(() => stopCallEvents());

describe('dialling', () => {
  test('plays early media while the call is still ringing', async () => {
    await dialNumber();

    await emitCallEvent('call.updated', { hasRemoteSdp: true, remoteSdp: REMOTE_SDP });

    expect(getConnection().peerConnection.remoteDescription.sdp).toBe(REMOTE_SDP);
    expect(getActiveCall().phase).toBe('dialling');
  });

  test('tells the system when the customer answers', async () => {
    const callId = await dialNumber();

    await emitCallEvent('call.updated', { state: 'answered' });

    expect(callScreen.callStates.get(callId)).toBe('connected');
  });

  test.each([
    ['busy', 'Line busy'],
    ['no_answer', 'No answer'],
    ['invalid_number', 'Number not in use'],
  ])('reports endReason=%s as "%s"', async (endReason, expectedText) => {
    await dialNumber();

    await emitCallEvent('call.ended', { ...MISSED_CALL_FIELDS, endReason });

    expect(showToast).toHaveBeenCalledWith(expectedText, { type: 'error' });
  });

  test('opens the system dialler for 112 without a connection', async () => {
    fakeServer.setReachable(false);

    await dialNumber('112');

    expect(openURL).toHaveBeenCalledWith('tel:112');
  });

  test('opens the system dialler for an emergency number that only the server knows', async () => {
    fakeServer.setFailure('POST /calls', { status: 422, code: 'emergency_number' });

    await dialNumber('110');

    expect(openURL).toHaveBeenCalledWith('tel:110');
  });

  test('closes the connection when the server refuses the number', async () => {
    fakeServer.setFailure('POST /calls', { status: 422, code: 'premium_rate_number' });

    await dialNumber('09001234');

    expect(getConnection().peerConnection.connectionState).toBe('closed');
  });

  test('explains a denied microphone instead of dialling', async () => {
    callScreen.permission = 'microphoneDenied';

    await dialNumber();

    expect(useDialogStore.getState().request.title).toBe('Microphone is off');
    expect(fakeServer.getRequests('POST /calls')).toEqual([]);
  });

  test('repeats a hang-up that preceded the creation of the call', async () => {
    let respond;
    fakeServer.setResponse('POST /calls', () => new Promise((resolve) => (respond = resolve)));
    endCall(await dialNumber());
    await flushTasks();

    respond(serverCall.details);
    await flushTasks();

    expect(fakeServer.getRequests('POST /calls/:id/hang-up')).toHaveLength(2);
  });
});

describe('during a call', () => {
  test('the microphone stays muted after a hold ends', async () => {
    const callId = await dialNumber();
    setMuted(callId, true);

    handleSystemCallEvent({ type: 'hold', callId, isOnHold: true });
    handleSystemCallEvent({ type: 'hold', callId, isOnHold: false });

    expect(getConnection().microphoneTracks).toEqual([{ enabled: false }]);
  });

  test('a tone waits for the request of the previous one', async () => {
    const callId = await dialNumber();
    fakeServer.setResponse(
      'POST /calls/:id/tones',
      () => new Promise((resolve) => setTimeout(resolve, 100)),
    );

    sendTones(callId, '1');
    sendTones(callId, '#');
    await flushTasks();
    expect(fakeServer.getRequests('POST /calls/:id/tones')).toHaveLength(1);

    await jest.advanceTimersByTimeAsync(200);
    expect(fakeServer.getRequests('POST /calls/:id/tones')).toHaveLength(2);
  });

  test('playback is suspended until the call ends', async () => {
    const callId = await dialNumber();
    expect(usePlaybackStore.getState().isSuspended).toBe(true);

    endCall(callId);

    expect(usePlaybackStore.getState().isSuspended).toBe(false);
  });

  test('a failed connection hangs up', async () => {
    await dialNumber();

    getConnection().peerConnection.setConnectionState('failed');
    await flushTasks();

    expect(fakeServer.getRequests('POST /calls/:id/hang-up')).toHaveLength(1);
  });

  test('an unreachable API does not end the call', async () => {
    await answerIncomingCall(serverCall.details.id);

    fakeServer.setReachable(false);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getActiveCall().phase).toBe('connected');
  });

  test('signing out closes the connection', async () => {
    await dialNumber();

    endSession('signedOut');
    await flushTasks();

    expect(getConnection().peerConnection.connectionState).toBe('closed');
  });
});

describe('ringing', () => {
  test('answering one of two calls declines the other', async () => {
    const otherCall = buildCall();
    publishEvent({ id: 1, type: 'call.ringing', data: otherCall });
    await emitCallEvent('call.ringing');

    await answerIncomingCall(serverCall.details.id);

    expect(fakeServer.getRequests(`POST /calls/${otherCall.id}/decline`)).toHaveLength(1);
  });

  test('an answer is sent again after a transient failure', async () => {
    fakeServer.failNextRequest('POST /calls/:id/answer', { status: 503 });

    void answerIncomingCall(serverCall.details.id);
    await jest.advanceTimersByTimeAsync(1000);

    expect(getActiveCall().phase).toBe('connected');
  });

  test('a replayed event does not ring', async () => {
    useConnectionStore.setState({ status: 'connecting' });

    await emitCallEvent('call.ringing');

    expect(callScreen.callStates.size).toBe(0);
  });

  test('a reconnect rings for a call that began while disconnected', async () => {
    await reconnectSocket(serverCall.details);

    expect(callScreen.callStates.get(serverCall.details.id)).toBe('ringing');
  });

  test('a reconnect hangs up a call whose audio this device has lost', async () => {
    await reconnectSocket(buildCall({ state: 'answered', ringingUserIds: [] }));

    expect(fakeServer.getRequests('POST /calls/:id/hang-up')).toHaveLength(1);
  });
});
