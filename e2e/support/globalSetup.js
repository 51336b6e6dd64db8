const {importTown} = require('../../dev/seed/importTown');

module.exports = () => importTown();
