// Fails when the iOS or Android export in the given directory contains a module from dev/.
const fs = require('node:fs');
const path = require('node:path');

/** List the bundle's source files. Metro writes them as `/path` from the project root. */
function listSources(exportDirectory, platform) {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  return fs
    .readdirSync(bundleDirectory)
    .filter((filename) => filename.endsWith('.map'))
    .flatMap(
      (filename) => JSON.parse(fs.readFileSync(path.join(bundleDirectory, filename))).sources,
    );
}

for (const platform of ['ios', 'android']) {
  const sources = listSources(process.argv[2], platform);
  if (!sources.includes('/index.ts')) {
    throw new Error(`The ${platform} source map lacks /index.ts, so its paths cannot be checked`);
  }
  const developmentSources = sources.filter((source) => source.startsWith('/dev/'));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
