import { getServices } from '@/lib/device/services';
import type { SystemCallEvent } from '@/lib/device/system-call-screen';
import { navigationRef } from '@/lib/navigation/navigation-ref';
import { getMemberKey } from '@/lib/session/member-scope';

import { answerIncomingCall } from './answering';
import { endCall, sendTones, updateMicrophone } from './call-controls';
import { getActiveCall, updateActiveCall } from './call-store';
import { finishCall, isCallKnown, listDeviceCallIds } from './device-calls';

/** Android's own dialler and call log can dial through the app, but choose no business number. */
function redirectToKeypad(callId: string, phoneNumber: string): void {
  finishCall(callId, 'ended');
  getServices().systemCallScreen.bringAppToForeground();
  if (getMemberKey() && navigationRef.isReady()) navigationRef.navigate('Keypad', { phoneNumber });
}

export function handleSystemCallEvent(event: SystemCallEvent): void {
  switch (event.type) {
    case 'answer':
      return void answerIncomingCall(event.callId);
    case 'end':
      return endCall(event.callId);
    case 'dial':
      if (!isCallKnown(event.callId)) redirectToKeypad(event.callId, event.handle);
      return;
    case 'mute':
      return updateMicrophone(event.callId, { isMuted: event.isMuted });
    case 'hold':
      return updateMicrophone(event.callId, { isOnHold: event.isOnHold });
    case 'tones':
      return sendTones(event.callId, event.tones);
    case 'audioRoute': {
      const call = getActiveCall();
      if (call) updateActiveCall(call.id, { isSpeakerOn: event.isSpeakerOn });
      return;
    }
    case 'reset':
      return listDeviceCallIds().forEach((callId) => endCall(callId, 'failed'));
  }
}
