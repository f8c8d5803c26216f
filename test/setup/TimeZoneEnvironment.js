const { TestEnvironment } = require('jest-environment-node');

const DEFAULT_TIME_ZONE = 'Asia/Ho_Chi_Minh';

// A test file receives a copy of process.env, so only the environment can change the zone of Date.
function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/**
 * Runs each test in the zone that its file's `@time-zone` docblock pragma names,
 * or in DEFAULT_TIME_ZONE. `global.setTimeZone(timeZone)` overrides it until the test ends.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.timeZone = context.docblockPragmas['time-zone'] ?? DEFAULT_TIME_ZONE;
    this.global.setTimeZone = setTimeZone;
    setTimeZone(this.timeZone);
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      setTimeZone(this.timeZone);
    }
  }
};
