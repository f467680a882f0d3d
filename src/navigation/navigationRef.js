import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates from outside a screen, such as from a sheet. */
export const navigationRef = createNavigationContainerRef();
