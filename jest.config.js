const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@expo",
  "expo",
  "@gorhom",
  "standard-navigation",
  "uuid",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/**/*.test.js"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: ["react-native-gesture-handler/jestSetup.js"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
    // Metro compiles these packages from source, and their prebuilt files contain no worklets.
    moduleNameMapper: {
      "^@gorhom/bottom-sheet$": "<rootDir>/node_modules/@gorhom/bottom-sheet/src",
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  testTimeout: 60000,
};
