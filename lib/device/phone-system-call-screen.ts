import { NativeModules, Platform } from 'react-native';
import RNCallKeep, { CONSTANTS } from 'react-native-callkeep';

import { i18n } from '@/lib/i18n';

import { subscribeToCallKeep } from './phone-call-events';
import { getPhoneCallPermission, requestPhoneCallPermission } from './phone-call-permissions';
import type { SystemCallScreen, SystemEndReason } from './system-call-screen';

const { END_CALL_REASONS } = CONSTANTS;
const END_REASON_CODES: Record<SystemEndReason, number> = {
  ended: END_CALL_REASONS.REMOTE_ENDED,
  // Android reports UNANSWERED as a busy line.
  missed: Platform.OS === 'ios' ? END_CALL_REASONS.UNANSWERED : END_CALL_REASONS.MISSED,
  answeredElsewhere: END_CALL_REASONS.ANSWERED_ELSEWHERE,
  failed: END_CALL_REASONS.FAILED,
};
const ANDROID_CONNECTION_DELAY_MS = 1000;

function getHandleType(handle: string) {
  return handle.startsWith('+') ? 'number' : 'generic';
}

/** The equivalent of RNCallKeep.setup without its prompts, which fail in a background task. */
function registerAndroidPhoneAccount(): void {
  RNCallKeep.registerPhoneAccount({
    ios: { appName: i18n.t('common.appName') },
    android: {
      alertTitle: i18n.t('calls.permission.phoneAccountDisabled.title'),
      alertDescription: i18n.t('calls.permission.phoneAccountDisabled.message'),
      cancelButton: i18n.t('common.notNow'),
      okButton: i18n.t('common.openSettings'),
      additionalPermissions: [],
      foregroundService: {
        channelId: 'calls',
        channelName: i18n.t('calls.title'),
        notificationTitle: i18n.t('calls.active.notification'),
        notificationIcon: 'ic_launcher',
      },
    },
  });
  RNCallKeep.registerAndroidEvents();
  RNCallKeep.canMakeMultipleCalls(false);
  RNCallKeep.setAvailable(true);
  RNCallKeep.setReachable();
}

/** On iOS, the code of plugins/with-calls.js sets up CallKit before JavaScript starts. */
export const phoneSystemCallScreen: SystemCallScreen = {
  getPermission: getPhoneCallPermission,
  requestPermission: requestPhoneCallPermission,
  // The library's JavaScript reaches this method only through the alert of setup().
  openPhoneAccountSettings: () => NativeModules.RNCallKeep.openPhoneAccounts(),

  showIncomingCall({ callId, handle, name }) {
    RNCallKeep.displayIncomingCall(callId, handle, name, getHandleType(handle), false, {
      ios: { supportsGrouping: false, supportsUngrouping: false },
    });
  },

  showOutgoingCall({ callId, handle, name }) {
    RNCallKeep.startCall(callId, handle, name, getHandleType(handle));
  },

  reportConnected(callId, direction) {
    if (Platform.OS === 'android') RNCallKeep.setCurrentCallActive(callId);
    else if (direction === 'out') RNCallKeep.reportConnectedOutgoingCallWithUUID(callId);
  },

  endCall(callId, reason) {
    const reportEnd = () => RNCallKeep.reportEndCallWithUUID(callId, END_REASON_CODES[reason]);
    reportEnd();
    // Android creates a call's connection asynchronously, and ignores an end that precedes it.
    if (Platform.OS === 'android') setTimeout(reportEnd, ANDROID_CONNECTION_DELAY_MS);
  },

  resumeCall: (callId) => RNCallKeep.setOnHold(callId, false),
  setMuted: (callId, isMuted) => RNCallKeep.setMutedCall(callId, isMuted),
  setSpeakerOn: (callId, isSpeakerOn) =>
    RNCallKeep.setAudioRoute(callId, isSpeakerOn ? 'Speaker' : 'Phone'),
  bringAppToForeground: () => RNCallKeep.backToForeground(),

  onEvent(handler) {
    const unsubscribe = subscribeToCallKeep(handler);
    // Registration emits the stored events, so it follows the subscription.
    if (Platform.OS === 'android') registerAndroidPhoneAccount();
    return unsubscribe;
  },
};
