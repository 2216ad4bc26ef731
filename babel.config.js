module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['./scripts/inlineApiUrl.js', 'react-native-worklets/plugin'],
};
