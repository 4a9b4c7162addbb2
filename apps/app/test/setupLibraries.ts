// Third-party native code only. The app's own services come from dev/services.
import "react-native-gesture-handler/jestSetup";

// Babel inlines this value, but expo-router is loaded untransformed.
Object.assign(process.env, { EXPO_OS: process.env.EXPO_OS });

jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/src/mock"),
);

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

// Metro loads this entry from source too; the compiled copy has no worklets.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  jest.requireActual(
    "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  ),
);

// Jest computes no layout, and FlashList mounts only the rows that fit.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const listLayout = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 80 }),
  };
});

// Metro loads this package from source; the compiled worklets capture all of
// react-native.
jest.mock("@gorhom/bottom-sheet", () =>
  jest.requireActual("@gorhom/bottom-sheet/src"),
);

// Jest's views have no native tag, which makes every sheet log a warning.
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({
  findNodeHandle: () => 1,
}));

// In development React records a stack for each element, and Jest's default
// depth of 100 makes that a tenth of a run.
Error.stackTraceLimit = 10;

// Each read of a react-native export calls `require`, which is slow in Jest.
jest.mock("react-native", () => {
  const reactNative = jest.requireActual("react-native");
  const cachedExports = new Map();
  return new Proxy(reactNative, {
    get(target, name) {
      if (!cachedExports.has(name)) cachedExports.set(name, target[name]);
      return cachedExports.get(name);
    },
  });
});
