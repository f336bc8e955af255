// Hermes has no Intl.PluralRules, so a missing polyfill must fail here too.
delete Intl.PluralRules;

// React's development build captures a stack per element, which is slow at Jest's 100 frames.
Error.stackTraceLimit = 10;

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// The preset reports version 1000.0.0, for which Paper and the stack take their legacy paths.
const { NativeModules, ReactNativeVersion } = require("react-native");

const platformConstants = NativeModules.PlatformConstants.getConstants();
NativeModules.PlatformConstants.getConstants = () => ({
  ...platformConstants,
  reactNativeVersion: { major: ReactNativeVersion.major, minor: ReactNativeVersion.minor },
});
