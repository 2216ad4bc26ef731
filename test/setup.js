import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import axios from 'axios';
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
configure({ asyncUtilTimeout: 10000 });
axios.defaults.adapter = inMemoryServer.handleRequest;

beforeEach(async () => {
  inMemoryServer.reset();
  await AsyncStorage.clear();
});
