/** Runs Cargo in `server/` with the committed query metadata, so compiling needs no database. */
const {spawnSync} = require('node:child_process');
const path = require('node:path');

const result = spawnSync('cargo', process.argv.slice(2), {
  cwd: path.join(__dirname, '..', 'server'),
  env: {
    DATABASE_URL: 'postgres://localhost/postgres',
    ...process.env,
    SQLX_OFFLINE: 'true',
  },
  stdio: 'inherit',
});

if (result.error) {
  console.error('cargo was not found on PATH. Install Rust 1.95 or later.');
}
process.exit(result.status ?? 1);
