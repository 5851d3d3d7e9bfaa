module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest cannot run import() without experimental flags.
  plugins: api.env('test') ? ['dynamic-import-node'] : [],
});
