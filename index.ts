import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/app/app-root';
import { startCallHandling } from '@/app/call-startup';
import { registerLocationTask } from '@/app/location-startup';
import { createPhoneServices } from '@/lib/device/phone-services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

const services = createPhoneServices(apiUrl);

startCallHandling(services);
registerLocationTask(services);
registerRootComponent(() => createElement(AppRoot, { services }));
