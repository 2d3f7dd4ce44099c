const { expo } = require('../app.json');

// This project only bundles JavaScript: native builds, and so the plugins, belong to the root.
module.exports = {
  ...expo,
  icon: `../${expo.icon}`,
  web: { ...expo.web, favicon: `../${expo.web.favicon}` },
  plugins: [],
};
