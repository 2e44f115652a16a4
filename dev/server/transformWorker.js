// Metro inlines `Platform.select` with its `native` branch even for the web,
// which hands libraries their phone styles. Left as a call, it picks `default`.
const worker = require('metro-transform-worker');

module.exports = {
  getCacheKey: worker.getCacheKey,
  transform: (config, root, file, data, options) =>
    worker.transform(config, root, file, data, {
      ...options,
      inlinePlatform: false,
    }),
};
