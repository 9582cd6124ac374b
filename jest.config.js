// Pure modules run in plain Node; `*.phone.test.js` files run under both phone presets.
module.exports = {
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev,scripts,plugins,tests}/**/*.test.js'],
      testPathIgnorePatterns: ['\\.phone\\.test\\.js$'],
      transformIgnorePatterns: ['/node_modules/(?!culori/)'],
    },
  ],
};
