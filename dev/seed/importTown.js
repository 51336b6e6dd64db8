const {execFile} = require('node:child_process');
const fs = require('node:fs/promises');
const path = require('node:path');
const {promisify} = require('node:util');
const {formatAddressCsv, TOWN_ATTRIBUTION} = require('../demo/town');
const {BINARY_DIRECTORY, DATABASE_URL, DEV_DIRECTORY} = require('../settings');

/** Loads Eastbrook's addresses with the release importer. */
const importTown = async (databaseUrl = DATABASE_URL) => {
  const csvPath = path.join(DEV_DIRECTORY, 'eastbrook.csv');
  await fs.mkdir(DEV_DIRECTORY, {recursive: true});
  await fs.writeFile(csvPath, formatAddressCsv());
  await promisify(execFile)(
    path.join(BINARY_DIRECTORY, 'fieldseal-server'),
    ['import-addresses', csvPath, '--attribution', TOWN_ATTRIBUTION],
    {env: {...process.env, DATABASE_URL: databaseUrl}},
  );
};

module.exports = {importTown};
