const { getConfig } = require('expo/config');
const path = require('node:path');

const { exp } = getConfig(path.join(__dirname, '..'), { isPublicConfig: true });

module.exports = { ...exp, plugins: [], platforms: ['ios', 'android', 'web'] };
