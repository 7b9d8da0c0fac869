import { nativeCalls } from '@/test/fake-native-calls';

import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { CONSTANTS } from 'react-native-callkeep';
import { mediaDevices, RTCAudioSession, RTCPeerConnection } from 'react-native-webrtc';

import { startCallEvents } from '@/lib/calls/server-events';
import { phonePushGateway } from '@/lib/device/phone-push-gateway';
import { phoneSystemCallScreen } from '@/lib/device/phone-system-call-screen';
import { phoneWebRtc } from '@/lib/device/phone-web-rtc';
import { useConnectionStore } from '@/lib/realtime/connection-store';
import { publishEvent } from '@/lib/realtime/events';
import { FakeServerCall, MISSED_CALL_FIELDS, REMOTE_SDP } from '@/test/call-factories';
import { fakeServer } from '@/test/fake-server';
import { createFakeServices } from '@/test/fake-services';
import { buildSession } from '@/test/session-factories';

import { startCallHandling } from './call-startup';

jest.mock('expo-notifications', () => ({
  addPushTokenListener: () => ({ remove: jest.fn() }),
  getDevicePushTokenAsync: async () => ({ data: 'alert-token' }),
  registerTaskAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({
  defineTask(_name, task) {
    jest.requireActual('@/test/fake-native-calls').nativeCalls.backgroundTask = task;
  },
}));
jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  permissions: { query: async () => 'granted' },
  RTCAudioSession: { audioSessionDidActivate: jest.fn() },
  RTCPeerConnection: jest.fn(() => {
    const { FakePeerConnection } = jest.requireActual('@/dev/fakes/fake-web-rtc');
    return Object.assign(new FakePeerConnection(), { addTrack: jest.fn() });
  }),
}));

const { ANSWERED_ELSEWHERE } = CONSTANTS.END_CALL_REASONS;
const microphoneTrack = { enabled: true };
const microphone = { getTracks: () => [microphoneTrack], release: jest.fn() };
let serverCall: FakeServerCall;
let callId: string;
let stopFunctions: (() => void)[];

const flushTasks = () => jest.advanceTimersByTimeAsync(10);
const getPeerConnection = () => jest.mocked(RTCPeerConnection).mock.results[0].value;

/** Start as index.ts does when a push launches the app: no component mounts and no socket opens. */
async function startJavaScript({ session = buildSession() } = {}) {
  const services = {
    ...createFakeServices(),
    pushGateway: phonePushGateway,
    systemCallScreen: phoneSystemCallScreen,
    webRtc: phoneWebRtc,
  };
  await services.secureStorage.setItem('crewline.session', JSON.stringify({ state: { session } }));
  stopFunctions = [startCallHandling(services)];
  nativeCalls.deliverStoredEvents();
  await flushTasks();
}

async function receivePush(type = 'call.ringing') {
  nativeCalls.receivePush({ type, callId, callerName: 'Anna Weber', handle: '+31612345678' });
  await flushTasks();
}

async function receiveSocketEvent() {
  stopFunctions.push(startCallEvents());
  useConnectionStore.setState({ status: 'online' });
  publishEvent({ id: 1, type: 'call.ringing', data: serverCall.details });
  await flushTasks();
}

async function startFromPush() {
  await receivePush();
  await startJavaScript();
}

async function pressAnswer() {
  nativeCalls.pressAnswer(callId);
  await flushTasks();
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  jest.mocked(mediaDevices.getUserMedia).mockResolvedValue(microphone);
  nativeCalls.resetState();
  serverCall = new FakeServerCall();
  callId = serverCall.details.id;
});

afterEach(() => stopFunctions.forEach((stopSubscription) => stopSubscription()));

describe('acceptance check 5', () => {
  test('a push to a killed app rings on the system call screen', async () => {
    await startFromPush();

    expect(nativeCalls.calls.get(callId)).toEqual({ name: 'Anna Weber', state: 'ringing' });
  });

  test('answering after a cold start connects the audio', async () => {
    await startFromPush();

    await pressAnswer();

    const { remoteDescription, localDescription, addTrack } = getPeerConnection();
    expect(remoteDescription).toEqual({ type: 'offer', sdp: REMOTE_SDP });
    expect(addTrack).toHaveBeenCalledWith({ enabled: true }, microphone);
    expect(fakeServer.getRequests('POST /calls/:id/answer')).toMatchObject([
      {
        body: { sdp: localDescription.sdp },
        headers: { Authorization: expect.stringMatching(/^Bearer /) },
      },
    ]);
    expect(nativeCalls.calls.get(callId).state).toBe('active');
  });

  test('an answer given before JavaScript starts connects the audio', async () => {
    nativeCalls.calls.set(callId, { state: 'ringing' });
    await pressAnswer();

    await startJavaScript();

    expect(serverCall.details.state).toBe('answered');
    expect(RTCAudioSession.audioSessionDidActivate).toHaveBeenCalledTimes(1);
  });

  test('a decline given before JavaScript starts reaches the server', async () => {
    await receivePush();
    nativeCalls.pressEnd(callId);

    await startJavaScript();

    expect(fakeServer.getRequests('POST /calls/:id/decline')).toHaveLength(1);
  });

  test('a push for a call that has ended leaves nothing ringing', async () => {
    serverCall.updateDetails(MISSED_CALL_FIELDS);

    await startFromPush();

    expect(nativeCalls.calls.size).toBe(0);
  });

  test.each([
    ['push and then by socket', receivePush, receiveSocketEvent],
    ['socket and then by push', receiveSocketEvent, receivePush],
  ])('a call that arrives by %s rings once', async (_order, receiveFirst, receiveSecond) => {
    await startJavaScript();

    await receiveFirst();
    await receiveSecond();

    expect([nativeCalls.ringCount, nativeCalls.calls.size]).toEqual([1, 1]);
  });

  test('the ring stops without a socket when a colleague answers', async () => {
    await startFromPush();

    serverCall.updateDetails({ state: 'answered', userId: 'user-joris', ringingUserIds: [] });
    await jest.advanceTimersByTimeAsync(2000);

    expect(nativeCalls.endReasonCodes.get(callId)).toBe(ANSWERED_ELSEWHERE);
  });

  test('an answer that loses to a colleague ends as answered elsewhere', async () => {
    fakeServer.setFailure('POST /calls/:id/answer', { status: 409, code: 'call_already_answered' });
    await startFromPush();

    await pressAnswer();

    expect(nativeCalls.endReasonCodes.get(callId)).toBe(ANSWERED_ELSEWHERE);
  });
});

test('hanging up on the system call screen releases the microphone', async () => {
  await startFromPush();
  await pressAnswer();

  nativeCalls.pressEnd(callId);
  await flushTasks();

  expect(microphone.release).toHaveBeenCalledTimes(1);
});

test('a late push does not revive a declined call', async () => {
  await startJavaScript();
  await receiveSocketEvent();
  nativeCalls.pressEnd(callId);

  await receivePush();

  expect(nativeCalls.calls.size).toBe(0);
});

test('a push to a signed-out app leaves nothing ringing', async () => {
  await receivePush();

  await startJavaScript({ session: null });

  expect(nativeCalls.calls.size).toBe(0);
});

test('the ring times out while the server is unreachable', async () => {
  fakeServer.setReachable(false);
  await startFromPush();

  await jest.advanceTimersByTimeAsync(30_000);

  expect([nativeCalls.ringCount, nativeCalls.calls.size]).toEqual([1, 0]);
});

test('a ring test keeps ringing although the server has no such call', async () => {
  fakeServer.reset();
  await receivePush('call.test');
  await startJavaScript();

  await jest.advanceTimersByTimeAsync(5000);

  expect(nativeCalls.calls.get(callId).state).toBe('ringing');
});

test('only iOS has a separate token for calls', async () => {
  await startJavaScript();
  const tokenKinds = new Set();

  stopFunctions.push(phonePushGateway.onToken((_token, kind) => tokenKinds.add(kind)));
  await flushTasks();

  expect(tokenKinds).toEqual(new Set(Platform.OS === 'ios' ? ['alert', 'voip'] : ['alert']));
});

if (Platform.OS === 'android') {
  test('the background task stays pending until the call ends', async () => {
    await startFromPush();
    await pressAnswer();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(nativeCalls.isTaskPending).toBe(true);

    nativeCalls.pressEnd(callId);
    await flushTasks();

    expect(nativeCalls.isTaskPending).toBe(false);
  });

  test('answering brings the app to the foreground', async () => {
    await startFromPush();

    await pressAnswer();

    expect(NativeModules.RNCallKeep.backToForeground).toHaveBeenCalled();
  });

  test('a disabled phone account is reported as a missing permission', async () => {
    nativeCalls.isAccountEnabled = false;
    await startJavaScript();

    expect(await phoneSystemCallScreen.getPermission()).toBe('phoneAccountDisabled');
  });
}
