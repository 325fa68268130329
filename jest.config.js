// Tests run in a device zone that differs from both UTC and the default home zone.
process.env.TZ = 'America/New_York';

const LOGIC_DIRECTORIES = '{dev,plugins,reports,rules,store,utils}';

module.exports = {
  projects: [{ displayName: 'logic', testMatch: [`<rootDir>/${LOGIC_DIRECTORIES}/**/*.test.js`] }],
};
