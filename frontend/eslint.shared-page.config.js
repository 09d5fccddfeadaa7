// The shared trip page's scripts, which the server sends to browsers. Run from the repository root.
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const appConfig = require('./eslint.config');

module.exports = defineConfig([
  appConfig,
  { languageOptions: { globals: globals.browser }, settings: { react: { version: '19' } } },
]);
