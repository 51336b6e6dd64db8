/** The objects that the development server keeps on disk. */
const fs = require('node:fs');
const path = require('node:path');
const {DEV_DIRECTORY} = require('./environment');

const BUCKET_DIRECTORY = path.join(DEV_DIRECTORY, 'storage', 'fieldseal');

const getObjectPath = key => path.join(BUCKET_DIRECTORY, key);

const storage = {
  /** @param {string} text Part of the key, such as a media item's id. */
  listKeys: text =>
    fs
      .readdirSync(BUCKET_DIRECTORY, {recursive: true})
      .filter(
        key => key.includes(text) && fs.statSync(getObjectPath(key)).isFile(),
      ),
  readObject: key => fs.readFileSync(getObjectPath(key)),
  writeObject: (key, bytes) => fs.writeFileSync(getObjectPath(key), bytes),
  deleteObject: key => fs.rmSync(getObjectPath(key)),
};

module.exports = {storage};
