/** Addresses and paths of the development tools, with their environment overrides. */
const path = require('node:path');

const {env} = process;
const ROOT_DIRECTORY = path.join(__dirname, '..');
const API_PORT = Number(env.FIELDSEAL_API_PORT ?? 3000);
const PREVIEW_PORT = Number(env.FIELDSEAL_PREVIEW_PORT ?? 5173);

module.exports = {
  ROOT_DIRECTORY,
  API_PORT,
  PREVIEW_PORT,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  PREVIEW_URL: `http://127.0.0.1:${PREVIEW_PORT}`,
  DATABASE_URL: env.DATABASE_URL ?? 'postgres://localhost/fieldseal_dev',
  DEV_DIRECTORY: path.resolve(
    ROOT_DIRECTORY,
    env.FIELDSEAL_DEV_DIRECTORY ?? '.dev',
  ),
  BINARY_DIRECTORY: path.join(ROOT_DIRECTORY, 'server', 'target', 'debug'),
};
