/* global jest */
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

/**
 * The native side of react-native-callkeep and react-native-voip-push-notification, modelled on
 * their sources. Import this before either library, which read NativeModules when they load.
 */
class FakeNativeCalls {
  /** The calls on the system screen, by id. */
  calls = new Map();
  ringCount = 0;
  endReasonCodes = new Map();
  isAccountRegistered = false;
  isAccountEnabled = true;
  backgroundTask = undefined;
  /** The events that wait for JavaScript, by the name of the event that delivers them. */
  storedEvents = { RNCallKeepDidLoadWithEvents: [], RNVoipPushDidLoadWithEvents: [] };

  resetState() {
    Object.assign(this, new FakeNativeCalls());
  }

  emitEvent(name, data) {
    const library = name.startsWith('RNCallKeep') ? 'RNCallKeep' : 'RNVoipPush';
    if (this.storedEvents) this.storedEvents[`${library}DidLoadWithEvents`].push({ name, data });
    else DeviceEventEmitter.emit(name, data);
  }

  deliverStoredEvents() {
    const entries = Object.entries(this.storedEvents);
    this.storedEvents = undefined;
    entries.forEach(([name, events]) => DeviceEventEmitter.emit(name, events));
    if (this.storedMessage) this.runBackgroundTask(this.storedMessage);
    this.storedMessage = undefined;
  }

  showCall(callId, name) {
    // CallKit refuses an id that it already has; Android would show a second call.
    if (Platform.OS === 'ios' && this.calls.has(callId)) return;
    if (Platform.OS === 'android' && !(this.isAccountRegistered && this.isAccountEnabled)) return;
    this.calls.set(callId, { name, state: 'ringing' });
    this.ringCount += 1;
  }

  runBackgroundTask(message) {
    this.isTaskPending = true;
    void this.backgroundTask({ data: message }).then(() => (this.isTaskPending = false));
  }

  receivePush(payload) {
    const message = { notification: null, data: { dataString: JSON.stringify(payload) } };
    if (Platform.OS === 'ios') {
      this.showCall(payload.callId, payload.callerName);
      this.emitEvent('RNVoipPushRemoteNotificationReceivedEvent', payload);
    } else if (this.backgroundTask) this.runBackgroundTask(message);
    else this.storedMessage = message;
  }

  pressAnswer(callUUID) {
    this.emitEvent('RNCallKeepPerformAnswerCallAction', { callUUID });
    this.emitEvent('RNCallKeepDidActivateAudioSession');
    // Android keeps the call ringing until setCurrentCallActive.
    if (Platform.OS === 'ios') this.calls.get(callUUID).state = 'active';
  }

  pressEnd(callUUID) {
    this.calls.delete(callUUID);
    this.emitEvent('RNCallKeepPerformEndCallAction', { callUUID });
  }
}

export const nativeCalls = new FakeNativeCalls();

const emitterMethods = { addListener: jest.fn(), removeListeners: jest.fn() };

NativeModules.RNVoipPushNotificationManager = {
  ...emitterMethods,
  registerVoipToken: () =>
    nativeCalls.emitEvent('RNVoipPushRemoteNotificationsRegisteredEvent', 'voip-token'),
};

NativeModules.RNCallKeep = {
  ...emitterMethods,
  _startCallActionEventListenerAdded: jest.fn(),
  backToForeground: jest.fn(),
  canMakeMultipleCalls: jest.fn(),
  clearInitialEvents: jest.fn(),
  registerEvents: jest.fn(),
  setAvailable: jest.fn(),
  setReachable: jest.fn(),
  hasPhoneAccount: async () => nativeCalls.isAccountEnabled,
  registerPhoneAccount: () => (nativeCalls.isAccountRegistered = true),
  displayIncomingCall: (callId, ...details) =>
    nativeCalls.showCall(callId, details[Platform.OS === 'ios' ? 3 : 1]),
  setCurrentCallActive: (callId) => (nativeCalls.calls.get(callId).state = 'active'),
  reportEndCallWithUUID(callId, reasonCode) {
    if (nativeCalls.calls.delete(callId)) nativeCalls.endReasonCodes.set(callId, reasonCode);
  },
};
