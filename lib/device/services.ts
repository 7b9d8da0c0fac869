import type { AudioOutput } from './audio-output';
import type { DateTimePicker } from './date-time-picker';
import type { DocumentRenderer } from './document-renderer';
import type { FilePicker } from './file-picker';
import type { FileStorage } from './file-storage';
import type { LocationTracker } from './location-tracker';
import type { MapView } from './map-view';
import type { PasskeyPrompt } from './passkey-prompt';
import type { PushGateway } from './push-gateway';
import type { SecureStorage } from './secure-storage';
import type { SystemAppearance } from './system-appearance';
import type { SystemCallScreen } from './system-call-screen';
import type { WebRtc } from './web-rtc';

/** The API address and native capabilities that an entry point passes to the app. */
export type Services = {
  /** The base URL of the API, without a trailing slash. */
  apiUrl: string;
  audioOutput: AudioOutput;
  DateTimePicker: DateTimePicker;
  documentRenderer: DocumentRenderer;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  locationTracker: LocationTracker;
  /** Undefined in a build without a Google Maps key. */
  MapView: MapView | undefined;
  passkeyPrompt: PasskeyPrompt;
  pushGateway: PushGateway;
  secureStorage: SecureStorage;
  systemAppearance: SystemAppearance;
  systemCallScreen: SystemCallScreen;
  webRtc: WebRtc;
};

let registeredServices: Services | undefined;

export function registerServices(services: Services): void {
  registeredServices = services;
}

/** Call this inside a function or component, never at module scope. */
export function getServices(): Services {
  if (!registeredServices) throw new Error('getServices was called before registerServices');
  return registeredServices;
}
