module.exports = {
  dependencies: {
    // iOS draws SF Symbols, and this pod would add every icon font to the app.
    'react-native-vector-icons': { platforms: { ios: null } },
  },
};
