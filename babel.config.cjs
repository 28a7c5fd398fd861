module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // FormatJS is published with static class blocks, which the preset leaves.
  plugins: ['@babel/plugin-transform-class-static-block'],
  overrides: [
    // An import is evaluated on its first use, not at launch. Metro's inline
    // requires do not defer a default import.
    {
      include: './src',
      // A native library can register a background task when it is imported.
      exclude: './src/adapters',
      plugins: [
        // `lazy: true` would omit relative imports.
        ['@babel/plugin-transform-modules-commonjs', { lazy: () => true }],
      ],
    },
  ],
};
