const { name, slug, scheme, orientation, userInterfaceStyle } = require('../app.json').expo;

// Icons and native plugins apply at build time, and native builds use the root config.
module.exports = {
  name,
  slug,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
  extra: { router: { sitemap: false } },
};
