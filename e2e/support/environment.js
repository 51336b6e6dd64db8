/**
 * Gives the tests their own ports, database and directory, so they can run
 * beside `npm run dev`. Load it before `dev/settings.js`, which reads them.
 */
const {userInfo} = require('node:os');

const {env} = process;

/** The zone in which it is 12:00 to 12:59 now. `Etc/GMT+8` is UTC-08:00. */
const getMiddayTimeZone = () => {
  const hourCount = new Date().getUTCHours() - 12;
  return `Etc/GMT${hourCount < 0 ? '' : '+'}${hourCount}`;
};

// Keeps a run away from midnight, where "Today" changes, and from daylight
// saving changes. Workers inherit the zone that the runner chose.
env.FIELDSEAL_E2E_TIME_ZONE ??= getMiddayTimeZone();
env.TZ = env.FIELDSEAL_E2E_TIME_ZONE;
env.FIELDSEAL_API_PORT ??= '3100';
env.FIELDSEAL_PREVIEW_PORT ??= '5273';
env.FIELDSEAL_DEV_DIRECTORY = `.dev/e2e-${env.FIELDSEAL_API_PORT}`;
// Unlike the server's driver, pg has no default user when USER is unset.
env.PGUSER ??= userInfo().username;

const databaseUrl = new URL(env.DATABASE_URL ?? 'postgres://localhost');
databaseUrl.pathname = `fieldseal_e2e_${env.FIELDSEAL_API_PORT}`;
env.DATABASE_URL = databaseUrl.href;

module.exports = require('../../dev/settings');
