import { getServices } from '@/lib/device/services';
import type { PeerConnection } from '@/lib/device/web-rtc';
import { showToast } from '@/lib/feedback/toasts';
import { i18n } from '@/lib/i18n';

import { endCall, updateMicrophone } from './call-controls';
import { updateActiveCall } from './call-store';
import { isCallFinished, type DeviceCall } from './device-calls';

/** Open the microphone and a peer connection, both of which close when `call` finishes. */
export async function openCallAudio(call: DeviceCall): Promise<PeerConnection> {
  call.audio = await getServices().webRtc.openAudioConnection();
  const { peerConnection, releaseMicrophone } = call.audio;
  void call.finished.then(() => {
    peerConnection.close();
    releaseMicrophone();
  });
  // The user can mute a call before its microphone has opened.
  updateMicrophone(call.id);

  peerConnection.addEventListener('connectionstatechange', () => {
    const { connectionState } = peerConnection;
    updateActiveCall(call.id, { isReconnecting: connectionState === 'disconnected' });
    if (connectionState !== 'failed' || isCallFinished(call.id)) return;
    endCall(call.id, 'failed');
    showToast(i18n.t('calls.results.connection_lost'), { type: 'error' });
  });
  return peerConnection;
}
