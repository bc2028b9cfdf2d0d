module.exports = {
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test,dev,plugins,scripts}/**/*.test.ts'],
      transform: { '\\.ts$': ['babel-jest', { presets: ['expo/internal/babel-preset'] }] },
    },
  ],
};
