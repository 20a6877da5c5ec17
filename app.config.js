// app.json holds the configuration. `npm run build:web` adds a relative base address, so that the
// export can be served from any folder. Phone builds must not have one.
module.exports = ({ config }) => ({
  ...config,
  experiments: { ...config.experiments, baseUrl: process.env.WEB_BASE_URL },
});
