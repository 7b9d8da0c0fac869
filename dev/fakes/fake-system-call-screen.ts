import type {
  CallParty,
  CallPermission,
  SystemCallEvent,
  SystemCallScreen,
} from '@/lib/device/system-call-screen';

/** Keeps the system's calls in memory. It has no audio route, mute indicator or background. */
export class FakeSystemCallScreen implements SystemCallScreen {
  permission: CallPermission = 'granted';
  callStates = new Map<string, 'ringing' | 'dialling' | 'connected'>();
  private handlers = new Set<(event: SystemCallEvent) => void>();

  emitEvent(event: SystemCallEvent) {
    this.handlers.forEach((handler) => handler(event));
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    return this.permission;
  }

  openPhoneAccountSettings() {
    this.permission = 'granted';
  }

  showIncomingCall({ callId }: CallParty) {
    this.callStates.set(callId, 'ringing');
  }

  showOutgoingCall({ callId }: CallParty) {
    this.callStates.set(callId, 'dialling');
  }

  reportConnected(callId: string) {
    this.callStates.set(callId, 'connected');
  }

  endCall(callId: string) {
    this.callStates.delete(callId);
  }

  resumeCall(callId: string) {
    this.emitEvent({ type: 'hold', callId, isOnHold: false });
  }

  setMuted() {}

  async setSpeakerOn() {}

  bringAppToForeground() {}

  onEvent(handler: (event: SystemCallEvent) => void) {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }
}
