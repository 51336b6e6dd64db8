/** `npm run dev`: runs the server, Metro and the preview until one exits or Ctrl-C is pressed. */
const {spawnSync} = require('node:child_process');
const {setTimeout: sleep} = require('node:timers/promises');
const concurrently = require('concurrently');
const {checkPrerequisites} = require('./prerequisites');
const {importTown} = require('./seed/importTown');
const {hasDemo, seedDemo} = require('./seed/seedDemo');
const {
  API_PORT,
  API_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
  ROOT_DIRECTORY,
} = require('./settings');

const METRO_PORT = Number(process.env.RCT_METRO_PORT ?? 8081);
const POLL_INTERVAL_MS = 200;

const COMMANDS = [
  {name: 'server', command: 'server/target/debug/examples/dev'},
  {
    name: 'metro',
    command: `npx react-native start --port ${METRO_PORT} --no-interactive`,
  },
  {
    name: 'preview',
    command: 'npx vite --config dev/preview/vite.config.mjs --logLevel warn',
  },
];

const buildServer = () => {
  console.log('Building the server. The first build takes several minutes.');
  const {status} = spawnSync(
    process.execPath,
    ['scripts/cargo.js', 'build', '--all-targets'],
    {
      cwd: ROOT_DIRECTORY,
      stdio: 'inherit',
    },
  );
  if (status !== 0) {
    throw new Error('cargo build failed.');
  }
};

const waitForUrl = async url => {
  while (
    !(await fetch(url).then(
      ({ok}) => ok,
      () => false,
    ))
  ) {
    await sleep(POLL_INTERVAL_MS);
  }
};

const prepareDemo = async () => {
  await waitForUrl(`${API_URL}/health`);
  if (!(await hasDemo())) {
    console.log('Seeding the demo business.');
    await importTown();
    await seedDemo();
  }
  await waitForUrl(PREVIEW_URL);
  console.log(
    `Ready. Open ${PREVIEW_URL} (API: ${API_URL}). Press Ctrl-C to stop.`,
  );
};

const runDevelopment = async () => {
  await checkPrerequisites({
    FIELDSEAL_API_PORT: API_PORT,
    FIELDSEAL_PREVIEW_PORT: PREVIEW_PORT,
    RCT_METRO_PORT: METRO_PORT,
  });
  buildServer();

  const {commands, result} = concurrently(COMMANDS, {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['failure', 'success'],
  });
  prepareDemo().catch(error => {
    console.error(
      `Seeding failed; drop the database before retrying. ${error.message}`,
    );
    process.exitCode = 1;
    commands.forEach(command => command.kill());
  });
  await result.catch(() => {
    process.exitCode = 1;
  });
};

runDevelopment()
  .catch(error => {
    console.error(error.message);
    process.exitCode = 1;
  })
  // `prepareDemo` is still polling when a process fails to start.
  .finally(() => process.exit());
