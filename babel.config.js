module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [
    // Metro bundles every module that an index file re-exports, so named imports are rewritten to their own modules.
    [
      'transform-imports',
      {
        'lodash-es': { transform: 'lodash-es/${member}', preventFullImport: true },
        ahooks: { transform: 'ahooks/lib/${member}', preventFullImport: true },
      },
    ],
  ],
};
