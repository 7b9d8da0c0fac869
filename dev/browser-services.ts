import './browser-language';

import { phonePasskeyPrompt } from '@/lib/device/phone-passkey-prompt';
import type { Services } from '@/lib/device/services';

import { getDevelopmentApiUrl } from './api-url';
import { systemCallScreen } from './browser-call-screen';
import { browserWebRtc } from './browser-web-rtc';
import { fakeAudioOutput } from './fakes/fake-audio-output';
import { FakeDateTimePicker } from './fakes/fake-date-time-picker';
import { fakeDocumentRenderer } from './fakes/fake-document-renderer';
import { fakeFilePicker } from './fakes/fake-file-picker';
import { fakeFileStorage } from './fakes/fake-file-storage';
import { FakeMapView } from './fakes/fake-map-view';
import { fakeSecureStorage } from './fakes/fake-secure-storage';
import { fakeSystemAppearance } from './fakes/fake-system-appearance';
import { locationTracker } from './location-tracker';
import { pushGateway } from './push-gateway';

export const services: Services = {
  apiUrl: getDevelopmentApiUrl(window.location.hostname),
  audioOutput: fakeAudioOutput,
  DateTimePicker: FakeDateTimePicker,
  documentRenderer: fakeDocumentRenderer,
  filePicker: fakeFilePicker,
  fileStorage: fakeFileStorage,
  locationTracker,
  MapView: FakeMapView,
  // In a browser, react-native-passkeys calls the WebAuthn API.
  passkeyPrompt: phonePasskeyPrompt,
  pushGateway,
  secureStorage: fakeSecureStorage,
  systemAppearance: fakeSystemAppearance,
  systemCallScreen,
  webRtc: browserWebRtc,
};
