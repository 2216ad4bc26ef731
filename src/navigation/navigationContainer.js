import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationContainer = createNavigationContainerRef();
