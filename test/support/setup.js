import http from 'node:http';
import { i18n } from '@redlane/common/locales/translator';
import { configure } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { runCleanups } from './cleanups';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A first render can block for longer than a server keeps an idle connection, which then fails when reused.
http.globalAgent = new http.Agent({ keepAlive: false });

// A text whose key is missing fails the test that shows it.
i18n.missingBehavior = 'error';

// pressBackButton calls the navigator's handler, which iOS's BackHandler does not keep.
jest.spyOn(BackHandler, 'addEventListener');

configure({ asyncUtilTimeout: 30_000 });

// The server answers at moments that no act() can enclose, so tests wait for what the user would see instead.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(runCleanups);
