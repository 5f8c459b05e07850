module.exports = {
  dependencies: {
    // Its Android module does not compile; Wear OS uses the app's own TurboModule.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
