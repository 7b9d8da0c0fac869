import type { WebRtc } from '@/lib/device/web-rtc';

import { FakeWebRtc } from './fakes/fake-web-rtc';

declare global {
  interface Window {
    /** Set before the page loads to make calls with the browser's WebRTC and microphone. */
    isRealWebRtcEnabled?: boolean;
    /** The connection and the received audio of the latest real call. */
    callPeerConnection?: RTCPeerConnection;
    callRemoteStream?: MediaStream;
  }
}

const realWebRtc: WebRtc = {
  async openAudioConnection() {
    // Voice processing would suppress the constant tones that the call tests listen for.
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: { autoGainControl: false, echoCancellation: false, noiseSuppression: false },
    });
    const peerConnection = new RTCPeerConnection({ iceServers: [] });
    const microphoneTracks = stream.getTracks();
    microphoneTracks.forEach((track) => peerConnection.addTrack(track, stream));

    const player = new Audio();
    player.autoplay = true;
    peerConnection.addEventListener('track', ({ track }) => {
      player.srcObject = window.callRemoteStream = new MediaStream([track]);
    });
    window.callPeerConnection = peerConnection;

    const releaseMicrophone = () => microphoneTracks.forEach((track) => track.stop());
    return { peerConnection, microphoneTracks, releaseMicrophone };
  },
};

export const browserWebRtc: WebRtc = window.isRealWebRtcEnabled ? realWebRtc : new FakeWebRtc();
