import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '@/app/app-root';
import { startCallHandling } from '@/app/call-startup';
import { registerLocationTask } from '@/app/location-startup';
import type { Services } from '@/lib/device/services';

/* eslint-disable @typescript-eslint/no-require-imports -- native modules throw on import in a browser */
const { services }: { services: Services } =
  Platform.OS === 'web' ? require('./browser-services') : require('./phone-services');

startCallHandling(services);
registerLocationTask(services);
registerRootComponent(() => createElement(AppRoot, { services }));
