import { configure } from '@testing-library/react-native';
import { runCleanups } from './cleanups';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 30_000 });

// The server answers at moments that no act() can enclose, so tests wait for what the user would see instead.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(runCleanups);
