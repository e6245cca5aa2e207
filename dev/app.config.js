const { expo } = require('../app.json');

// Asset and plugin paths are relative to the project root in use, which here is dev/.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  web: { favicon: config.icon },
};
