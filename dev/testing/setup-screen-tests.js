require('@testing-library/react-native/dont-cleanup-after-each');
const { cleanupAsync, configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 20_000 });

// The automatic cleanup yields to the event loop first, where timers would render outside `act`.
afterEach(cleanupAsync);

// Only the native parts of third-party libraries are mocked. Our code gets stand-ins as arguments.

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// Metro loads this source file; the compiled one lacks the worklet transform.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// FlashList's own jestSetup refers to a component that version 2.0.2 does not export.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createMeasurement = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: createMeasurement(900),
    measureFirstChildLayout: createMeasurement(900),
    measureItemLayout: createMeasurement(60),
  };
});
