import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import axios from 'axios';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { inMemoryServer } from './inMemoryServer';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
// The preset's default is a phone with 200% text.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
configure({ asyncUtilTimeout: 10000 });
axios.defaults.adapter = inMemoryServer.handleRequest;

beforeEach(async () => {
  inMemoryServer.reset();
  await AsyncStorage.clear();
});
