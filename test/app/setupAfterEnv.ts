// The automatic cleanup would unmount the app before `stopApp` can release its connections.
import '@testing-library/react-native/dont-cleanup-after-each';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 30_000 });

// Firestore listeners and FlashList's animation frames set state outside act().
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// React's development build captures a stack trace per element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;
