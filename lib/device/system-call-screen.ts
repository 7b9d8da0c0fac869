/** `handle` is the other side's E.164 number, or a description if there is none. */
export type CallParty = { callId: string; name: string; handle: string };

export type SystemEndReason = 'ended' | 'missed' | 'answeredElsewhere' | 'failed';

/** 'phoneDenied' and 'phoneAccountDisabled' occur only on Android, which then shows no call. */
export type CallPermission =
  'granted' | 'microphoneDenied' | 'phoneDenied' | 'phoneAccountDisabled';

export type SystemCallEvent =
  | { type: 'answer' | 'end'; callId: string }
  | { type: 'dial'; callId: string; handle: string }
  | { type: 'mute'; callId: string; isMuted: boolean }
  | { type: 'hold'; callId: string; isOnHold: boolean }
  | { type: 'tones'; callId: string; tones: string }
  | { type: 'audioRoute'; isSpeakerOn: boolean }
  | { type: 'reset' };

/** CallKit on iOS, and ConnectionService on Android. */
export interface SystemCallScreen {
  getPermission(): Promise<CallPermission>;
  /** Show the system prompts, if the system still allows them. */
  requestPermission(): Promise<CallPermission>;
  openPhoneAccountSettings(): void;
  showIncomingCall(party: CallParty): void;
  showOutgoingCall(party: CallParty): void;
  reportConnected(callId: string, direction: 'in' | 'out'): void;
  /** Remove the call without emitting an 'end' event. */
  endCall(callId: string, reason: SystemEndReason): void;
  resumeCall(callId: string): void;
  setMuted(callId: string, isMuted: boolean): void;
  setSpeakerOn(callId: string, isSpeakerOn: boolean): Promise<void>;
  bringAppToForeground(): void;
  /** Also reports the events from before JavaScript started. Returns the unsubscribe function. */
  onEvent(handler: (event: SystemCallEvent) => void): () => void;
}
