import { FakePushGateway } from './fakes/fake-push-gateway';

export const pushGateway = new FakePushGateway();

// In the JavaScript console, pushGateway.tapNotification() opens a thread as a push would.
Object.assign(globalThis, { pushGateway });
