const { version } = require('../package.json');

module.exports = {
  name: 'Sennight',
  slug: 'sennight',
  scheme: 'sennight',
  version,
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../assets/icon.png' },
};
