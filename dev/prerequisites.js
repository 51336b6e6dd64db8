const {spawnSync} = require('node:child_process');
const {once} = require('node:events');
const net = require('node:net');
const {Client} = require('pg');
const {DATABASE_URL} = require('./settings');

const PROGRAMS = {
  cargo: 'Install Rust 1.95 or later.',
  ffmpeg: 'Install ffmpeg.',
  ffprobe: 'Install ffmpeg.',
};

const canConnect = async options => {
  const socket = net.connect(options);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
};

/**
 * Throws an error whose one-line message names the first missing prerequisite.
 *
 * @param {Record<string, number>} ports Ports that must be free, by the variable that sets each.
 */
const checkPrerequisites = async ports => {
  for (const [name, advice] of Object.entries(PROGRAMS)) {
    if (spawnSync(name, ['--help']).error) {
      throw new Error(`${name} was not found on PATH. ${advice}`);
    }
  }

  const {host, port} = new Client(DATABASE_URL);
  const address = host.startsWith('/')
    ? {path: `${host}/.s.PGSQL.${port}`}
    : {host, port};
  if (!(await canConnect(address))) {
    throw new Error(
      `PostgreSQL is not running at ${host}:${port}. Start it or set DATABASE_URL.`,
    );
  }

  for (const [variable, port] of Object.entries(ports)) {
    if (await canConnect({host: '127.0.0.1', port})) {
      throw new Error(`Port ${port} is in use. Free it or set ${variable}.`);
    }
  }
};

module.exports = {checkPrerequisites};
