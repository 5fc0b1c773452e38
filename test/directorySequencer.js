const path = require('node:path');
const { default: Sequencer } = require('@jest/test-sequencer');

const DIRECTORY_ORDER = [
  // These run on both platforms, so the two workers fill one platform's transform cache each instead of the same one.
  'test/acceptance',
  'test/screens',
  'test/faults',
  'src',
  // The emulator delivers triggers one at a time, so those of 1,000 messages would delay the screen tests.
  'test/load',
].map((directory) => path.join(__dirname, '..', directory));

const getDirectoryIndex = (test) => DIRECTORY_ORDER.findIndex((directory) => test.path.startsWith(directory));

/** Runs Jest's test files by directory, and in Jest's own order within a directory. */
module.exports = class DirectorySequencer extends Sequencer {
  async sort(tests) {
    const sortedTests = await super.sort(tests);
    return sortedTests.sort((a, b) => getDirectoryIndex(a) - getDirectoryIndex(b));
  }
};
