import RNCallKeep, { type InitialEvents } from 'react-native-callkeep';
import { RTCAudioSession } from 'react-native-webrtc';

import type { SystemCallEvent } from './system-call-screen';

/** Translate react-native-callkeep's events for `handler`. Returns the unsubscribe function. */
export function subscribeToCallKeep(handler: (event: SystemCallEvent) => void): () => void {
  function replayEvents(events: InitialEvents) {
    RNCallKeep.clearInitialEvents();
    for (const { name, data } of events) {
      if (name === 'RNCallKeepPerformAnswerCallAction') {
        handler({ type: 'answer', callId: data.callUUID });
      } else if (name === 'RNCallKeepPerformEndCallAction') {
        handler({ type: 'end', callId: data.callUUID });
      } else if (name === 'RNCallKeepDidPerformSetMutedCallAction') {
        handler({ type: 'mute', callId: data.callUUID, isMuted: data.muted });
      } else if (name === 'RNCallKeepDidActivateAudioSession') {
        RTCAudioSession.audioSessionDidActivate();
      } else if (name === 'RNCallKeepDidDeactivateAudioSession') {
        RTCAudioSession.audioSessionDidDeactivate();
      }
    }
  }

  const subscriptions = [
    // iOS emits this event when the first listener is added.
    RNCallKeep.addEventListener('didLoadWithEvents', replayEvents),
    RNCallKeep.addEventListener('answerCall', ({ callUUID }) =>
      handler({ type: 'answer', callId: callUUID }),
    ),
    RNCallKeep.addEventListener('endCall', ({ callUUID }) =>
      handler({ type: 'end', callId: callUUID }),
    ),
    RNCallKeep.addEventListener('didReceiveStartCallAction', ({ callUUID, handle }) => {
      if (callUUID) handler({ type: 'dial', callId: callUUID, handle });
    }),
    RNCallKeep.addEventListener('didPerformSetMutedCallAction', ({ callUUID, muted }) =>
      handler({ type: 'mute', callId: callUUID, isMuted: muted }),
    ),
    RNCallKeep.addEventListener('didToggleHoldCallAction', ({ callUUID, hold }) =>
      handler({ type: 'hold', callId: callUUID, isOnHold: hold }),
    ),
    RNCallKeep.addEventListener('didPerformDTMFAction', ({ callUUID, digits }) =>
      handler({ type: 'tones', callId: callUUID, tones: digits }),
    ),
    RNCallKeep.addEventListener('didChangeAudioRoute', ({ output }) =>
      handler({ type: 'audioRoute', isSpeakerOn: output.toUpperCase() === 'SPEAKER' }),
    ),
    RNCallKeep.addEventListener('didResetProvider', () => handler({ type: 'reset' })),
    RNCallKeep.addEventListener('didActivateAudioSession', () =>
      RTCAudioSession.audioSessionDidActivate(),
    ),
    RNCallKeep.addEventListener('didDeactivateAudioSession', () =>
      RTCAudioSession.audioSessionDidDeactivate(),
    ),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
