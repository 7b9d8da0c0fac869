import { phoneAudioOutput } from './phone-audio-output';
import { PhoneDateTimePicker } from './phone-date-time-picker';
import { phoneDocumentRenderer } from './phone-document-renderer';
import { phoneFilePicker } from './phone-file-picker';
import { phoneFileStorage } from './phone-file-storage';
import { phoneLocationTracker } from './phone-location-tracker';
import { PhoneMapView } from './phone-map-view';
import { phonePasskeyPrompt } from './phone-passkey-prompt';
import { phonePushGateway } from './phone-push-gateway';
import { phoneSecureStorage } from './phone-secure-storage';
import { phoneSystemAppearance } from './phone-system-appearance';
import { phoneSystemCallScreen } from './phone-system-call-screen';
import { phoneWebRtc } from './phone-web-rtc';
import type { Services } from './services';

export function createPhoneServices(apiUrl: string): Services {
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    audioOutput: phoneAudioOutput,
    DateTimePicker: PhoneDateTimePicker,
    documentRenderer: phoneDocumentRenderer,
    filePicker: phoneFilePicker,
    fileStorage: phoneFileStorage,
    locationTracker: phoneLocationTracker,
    MapView: PhoneMapView,
    passkeyPrompt: phonePasskeyPrompt,
    pushGateway: phonePushGateway,
    secureStorage: phoneSecureStorage,
    systemAppearance: phoneSystemAppearance,
    systemCallScreen: phoneSystemCallScreen,
    webRtc: phoneWebRtc,
  };
}
