/** Removes the previous run's database, objects and mail. The server creates them again. */
const fs = require('node:fs');
const {Client, escapeIdentifier} = require('pg');
const {DATABASE_URL, DEV_DIRECTORY} = require('./environment');

const resetServerData = async () => {
  const url = new URL(DATABASE_URL);
  const databaseName = url.pathname.slice(1);
  url.pathname = 'postgres';
  const client = new Client(url.href);
  await client.connect();
  await client.query(
    `DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
  await client.end();
  fs.rmSync(DEV_DIRECTORY, {recursive: true, force: true});
};

resetServerData();
