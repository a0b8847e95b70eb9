const {readdirSync, readFileSync} = require('node:fs');
const path = require('node:path');

const sourceDirectory = path.join(__dirname, '../src');
const testFilePattern = /\.test\.tsx?$/;

function listFilesUsingPlatform() {
  return readdirSync(sourceDirectory, {recursive: true})
    .map(name => path.join(sourceDirectory, name))
    .filter(file => /\.tsx?$/.test(file) && /\bPlatform\./.test(readFileSync(file, 'utf8')));
}

/** Returns the tests that read `Platform`. Jest runs them as Android too. */
function listPlatformTests() {
  return listFilesUsingPlatform().filter(file => testFilePattern.test(file));
}

/** Returns the app's modules that read `Platform`. */
function listPlatformModules() {
  return listFilesUsingPlatform().filter(file => !testFilePattern.test(file));
}

module.exports = {listPlatformModules, listPlatformTests};
