// Expo transpiles only its own config file, so tsx loads the app's.
const { default: appConfig } = require('tsx/cjs/api').require('../app/app.config.ts', __filename);

// This project only serves JavaScript. Native builds, which need the plugins and icons, are made from app/.
module.exports = {
  ...appConfig,
  icon: undefined,
  plugins: [],
  web: { ...appConfig.web, favicon: '../app/assets/favicon.png' },
};
