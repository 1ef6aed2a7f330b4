module.exports = api => ({
  // Jest resolves no class names, and NativeWind's preset would add an import to every mock.
  presets: ["module:@react-native/babel-preset", ...(api.env("test") ? [] : ["nativewind/babel"])],
  plugins: [
    "@babel/plugin-transform-export-namespace-from", // zod
    ...(api.env("test") ? ["react-native-worklets/plugin"] : []),
  ],
  env: { production: { plugins: ["react-native-paper/babel"] } },
});
