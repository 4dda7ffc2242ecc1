const { notifyManager } = require('@tanstack/react-query');
const { act, configure } = require('@testing-library/react-native');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-pdf', () => {
  const React = require('react');
  const { View } = require('react-native');
  return (props) => React.createElement(View, { ...props, testID: 'pdf' });
});
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React records a stack for each element that it creates, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction((notify) => act(notify));

// Jest leaves a file's timers running, such as the query cache's throttled save and its garbage collection.
// They would keep the worker alive, and fail on a lazy import once the environment is gone.
const timers = [];
for (const name of ['setTimeout', 'setInterval']) {
  const startTimer = global[name];
  global[name] = (...args) => {
    const timer = startTimer(...args).unref();
    timers.push(timer);
    return timer;
  };
}
afterAll(() => timers.forEach((timer) => timer.close()));
