import type { AudioConnection, PeerConnection, WebRtc } from '@/lib/device/web-rtc';

const FAKE_SDP = 'v=0\r\no=- 0 0 IN IP4 0.0.0.0\r\ns=fake\r\nt=0 0\r\n';

/** Negotiates without a microphone or a network connection. */
export class FakePeerConnection implements PeerConnection {
  connectionState = 'new';
  iceGatheringState = 'complete';
  localDescription: { sdp: string } | null = null;
  remoteDescription: { sdp: string } | null = null;
  private stateListeners: (() => void)[] = [];

  async createOffer() {
    return { sdp: FAKE_SDP };
  }

  async createAnswer() {
    return { sdp: FAKE_SDP };
  }

  async setLocalDescription(description: { sdp: string }) {
    this.localDescription = description;
  }

  async setRemoteDescription(description: { sdp: string }) {
    this.remoteDescription = description;
    this.setConnectionState('connected');
  }

  addEventListener(type: string, listener: () => void) {
    if (type === 'connectionstatechange') this.stateListeners.push(listener);
  }

  setConnectionState(connectionState: string) {
    this.connectionState = connectionState;
    this.stateListeners.forEach((listener) => listener());
  }

  close() {
    this.connectionState = 'closed';
  }
}

export class FakeWebRtc implements WebRtc {
  lastConnection?: AudioConnection;

  async openAudioConnection() {
    const track = { enabled: true };
    this.lastConnection = {
      peerConnection: new FakePeerConnection(),
      microphoneTracks: [track],
      releaseMicrophone: () => (track.enabled = false),
    };
    return this.lastConnection;
  }
}
