import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates from code outside a screen, such as a notification handler. */
export const navigationRef = createNavigationContainerRef();
