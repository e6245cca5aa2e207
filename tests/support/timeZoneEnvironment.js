const { TestEnvironment } = require('jest-environment-node');

const DEFAULT_TIME_ZONE = 'America/New_York';

// Inside Jest's sandbox process.env is a copy, so only the environment can change the time zone.
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = DEFAULT_TIME_ZONE;
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent({ name }) {
    if (name === 'test_done') process.env.TZ = DEFAULT_TIME_ZONE;
  }
};
