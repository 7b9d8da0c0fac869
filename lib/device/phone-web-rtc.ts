import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';

import type { WebRtc } from './web-rtc';

export const phoneWebRtc: WebRtc = {
  async openAudioConnection() {
    const stream = await mediaDevices.getUserMedia({ audio: true });
    // The gateway has a public address, so host candidates are sufficient.
    const peerConnection = new RTCPeerConnection({ iceServers: [] });
    const microphoneTracks = stream.getTracks();
    microphoneTracks.forEach((track) => peerConnection.addTrack(track, stream));
    return { peerConnection, microphoneTracks, releaseMicrophone: () => stream.release() };
  },
};
