/** Gradle and Xcode run this before they bundle a release. */
const {readBuildSettings, validateReleaseSettings} = require('./buildSettings');

for (const message of validateReleaseSettings(
  readBuildSettings('production'),
)) {
  // Xcode lists lines that start with "error:" as build errors.
  console.error(`error: ${message}. See .env.example.`);
  process.exitCode = 1;
}
