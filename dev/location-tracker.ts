import { FakeLocationTracker } from './fakes/fake-location-tracker';

export const locationTracker = new FakeLocationTracker();

// In the browser's console: fakeLocationTracker.moveTo({ lat: 51.35, lng: 6.14 })
Object.assign(globalThis, { fakeLocationTracker: locationTracker });
