const { name, slug, scheme, userInterfaceStyle, experiments } = require('../app.config.js');

module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  experiments: { reactCompiler: experiments.reactCompiler },
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
