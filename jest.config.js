module.exports = {
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/test/{libs,stores,constants,project}/**/*.test.js']
    }
  ]
};
