/** Tests against libcoap's programs, which `npm test` does not require. */
const { projects, testTimeout } = require('./jest.config');

module.exports = {
  ...projects.find((project) => project.displayName === 'logic'),
  displayName: 'interop',
  testMatch: ['<rootDir>/__tests__/interop/*.test.js'],
  testTimeout,
};
