const { notifyManager, timeoutManager } = require('@tanstack/react-query');
const { act, configure } = require('@testing-library/react-native');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
jest.mock('react-native-pdf', () => {
  const React = require('react');
  const { View } = require('react-native');
  return (props) => React.createElement(View, { ...props, testID: 'pdf' });
});
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction((notify) => act(notify));

// The query cache's garbage collection timers last for days and must not keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => unrefTimer(setTimeout(callback, delayMs)),
  setInterval: (callback, delayMs) => unrefTimer(setInterval(callback, delayMs)),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

function unrefTimer(timer) {
  timer.unref?.();
  return timer;
}
