const path = require('node:path');

const { expo } = require('../app.json');

// This project only bundles JavaScript: native builds, and so the plugins, belong to the root.
module.exports = {
  ...expo,
  icon: path.join('..', expo.icon),
  web: { ...expo.web, favicon: path.resolve(__dirname, '..', expo.web.favicon) },
  plugins: [],
};
