import { createNavigationContainerRef } from '@react-navigation/native';

/** Lets code outside a screen navigate. */
export const navigationRef = createNavigationContainerRef();
