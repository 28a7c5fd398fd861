// Screens, catalogs and country names are evaluated on first use, not at launch.
// Metro's inline requires do not defer a default import.
const LAZY_IMPORT_PATTERN = /Screen\.js$|\.json$/;

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // FormatJS is published with static class blocks, which the preset leaves.
  plugins: ['@babel/plugin-transform-class-static-block'],
  overrides: [
    {
      include: './src',
      plugins: [
        [
          '@babel/plugin-transform-modules-commonjs',
          { lazy: specifier => LAZY_IMPORT_PATTERN.test(specifier) },
        ],
      ],
    },
  ],
};
