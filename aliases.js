const path = require('node:path');
const {compilerOptions} = require('./jsconfig.json');

/** Import aliases for Babel and Vite, derived from the paths that editors read. */
module.exports = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([pattern, [target]]) => [
    path.dirname(pattern),
    path.join(__dirname, path.dirname(target)),
  ]),
);
