const { expo } = require('@salgak/frontend/app.json');

module.exports = {
  name: expo.name,
  slug: `${expo.slug}-dev`,
  version: expo.version,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { lang: 'ko', output: 'single', favicon: '../../frontend/assets/icon.png' },
};
