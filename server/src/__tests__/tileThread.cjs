// Jest compiles nothing for another thread.
require('tsx/cjs');
module.exports = require('../serving/tileThread.ts');
