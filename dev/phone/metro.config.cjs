const appConfig = require('../../app/metro.config.cjs');

// A debug build requests the module "index", which Metro resolves in projectRoot.
module.exports = { ...appConfig, projectRoot: __dirname };
