// Metro reads the Babel configuration from its projectRoot.
module.exports = require('../../app/babel.config.cjs');
