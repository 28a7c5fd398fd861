module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // FormatJS is published with static class blocks, which the preset leaves.
  plugins: ['@babel/plugin-transform-class-static-block'],
};
