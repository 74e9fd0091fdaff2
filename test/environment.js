const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env")

/** A test's process.env is a copy, so only its environment can change the time zone. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup()
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone
    }
  }
}
