const { expo } = require('../app.json');

// This project root only serves JavaScript, so it needs none of the native configuration.
module.exports = {
  expo: {
    name: expo.name,
    slug: expo.slug,
    scheme: expo.scheme,
    version: expo.version,
    userInterfaceStyle: expo.userInterfaceStyle,
    platforms: [...expo.platforms, 'web'],
    web: { bundler: 'metro', output: 'single' },
  },
};
