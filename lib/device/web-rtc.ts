type SessionDescription = { type: 'offer' | 'answer'; sdp: string };

/** The part of the W3C RTCPeerConnection that calls use. */
export interface PeerConnection {
  readonly connectionState: string;
  readonly iceGatheringState: string;
  readonly localDescription: { sdp: string } | null;
  createOffer(): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addEventListener(
    type: 'connectionstatechange' | 'icegatheringstatechange',
    listener: () => void,
  ): void;
  close(): void;
}

export type AudioConnection = {
  peerConnection: PeerConnection;
  microphoneTracks: { enabled: boolean }[];
  releaseMicrophone: () => void;
};

export interface WebRtc {
  /** Create a connection that sends the microphone and plays the audio that it receives. */
  openAudioConnection(): Promise<AudioConnection>;
}
