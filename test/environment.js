const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Jest gives each test file a copy of `process.env`, so assigning TZ there has
 * no effect on `Date`. This environment exposes a setter for the real one.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
