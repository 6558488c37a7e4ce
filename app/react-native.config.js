const androidOnly = {platforms: {ios: null}};

module.exports = {
  dependencies: {
    // On iOS, Core Location gives the heading and keeps the app running.
    'react-native-background-actions': androidOnly,
    'react-native-sensors': androidOnly,
  },
};
