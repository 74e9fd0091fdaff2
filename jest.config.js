const ESM_PACKAGES = [
  "@?expo",
  "@?react-native",
  "@react-navigation",
  "@rn-primitives",
  "@shopify/flash-list",
  "d3-",
  "internmap",
  "lucide-react-native",
  "nanoid",
  "standard-navigation",
  "uniwind",
]

function createProject(platform) {
  const caller = { name: "metro", bundler: "jest", platform }
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["<rootDir>/src", "<rootDir>/test"],
    testEnvironment: "<rootDir>/test/environment.js",
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    resolver: "react-native-worklets/jest/resolver",
    clearMocks: true,
    transform: {
      // The preset leaves React Compiler off, but the app relies on its memoization.
      "\\.[jt]sx?$": ["babel-jest", { caller: { ...caller, supportsReactCompiler: true } }],
      "\\.mjs$": ["babel-jest", { caller }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ESM_PACKAGES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
  }
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  testTimeout: 120_000,
  workerIdleMemoryLimit: "2GB",
}
