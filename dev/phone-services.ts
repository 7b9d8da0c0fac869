import Constants from 'expo-constants';

import { createPhoneServices } from '@/lib/device/phone-services';
import type { Services } from '@/lib/device/services';

import { getDevelopmentApiUrl } from './api-url';
import { pushGateway } from './push-gateway';

const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);

export const services: Services = {
  ...createPhoneServices(getDevelopmentApiUrl(metroUrl.hostname)),
  pushGateway,
};
