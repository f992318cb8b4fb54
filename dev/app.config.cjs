const config = require('../mobile/app.config');

module.exports = {
	...config,
	platforms: [...config.platforms, 'web'],
	web: { output: 'single', favicon: config.icon },
};
