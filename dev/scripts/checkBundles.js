const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const {dependencies} = require('../../package.json');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');
const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_BYTES = 8_000_000;
const DEVELOPMENT_DIRECTORIES = ['dev', '__tests__', 'e2e'];
const DEVELOPMENT_ROUTE = '/dev/identity-tokens';
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function resolvePackageFile(packageName, filePath) {
  return path.join(ROOT_DIRECTORY, 'node_modules', packageName, filePath);
}

function runCommand(executable, commandArguments) {
  return execFileSync(executable, commandArguments, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

function runReactNative(...commandArguments) {
  const cliPath = resolvePackageFile('react-native', 'cli.js');
  return runCommand(process.execPath, [cliPath, ...commandArguments]);
}

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, 'index.bundle');
  fs.mkdirSync(path.dirname(bundlePath), {recursive: true});
  // Gradle and Xcode also leave minification to hermesc.
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  );
  return bundlePath;
}

function checkReleaseContents(bundlePath) {
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentSources = sources
    .map(source => path.relative(ROOT_DIRECTORY, source))
    .filter(source =>
      DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]),
    );
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains ${developmentSources.join(', ')}`);
  }
  if (fs.readFileSync(bundlePath, 'utf8').includes(DEVELOPMENT_ROUTE)) {
    throw new Error(`${bundlePath} contains the route ${DEVELOPMENT_ROUTE}`);
  }
  return `${sources.length} modules, none from dev/`;
}

function checkBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  const hermescPath = resolvePackageFile(
    'hermes-compiler',
    `hermesc/${HERMESC_PATHS[process.platform]}`,
  );
  runCommand(hermescPath, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const {size} = fs.statSync(bytecodePath);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(
      `${bytecodePath} is ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
  return `${(size / 1e6).toFixed(2)} MB of bytecode`;
}

function hasNativeProject(packageName, platform) {
  const fileNames = fs.readdirSync(resolvePackageFile(packageName, '.'));
  return platform === 'ios'
    ? fileNames.some(fileName => fileName.endsWith('.podspec'))
    : fileNames.includes('android');
}

function checkAutolinking(platform) {
  const config = JSON.parse(runReactNative('config'));
  const nativePackages = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeProject(name, platform),
  );
  const unlinkedPackages = nativePackages.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  if (unlinkedPackages.length > 0) {
    throw new Error(`Not autolinked on ${platform}: ${unlinkedPackages}`);
  }
  return `${nativePackages.length} native packages autolinked`;
}

function checkCodegen(platform) {
  const outputPath = path.join(OUTPUT_DIRECTORY, platform, 'codegen');
  runReactNative(
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputPath}`,
  );
  const fileCount = fs.readdirSync(outputPath, {recursive: true}).length;
  return `${fileCount} codegen outputs`;
}

for (const platform of PLATFORMS) {
  fs.rmSync(path.join(OUTPUT_DIRECTORY, platform), {
    recursive: true,
    force: true,
  });
  const bundlePath = buildBundle(platform);
  const results = [
    checkReleaseContents(bundlePath),
    checkBytecode(bundlePath),
    checkAutolinking(platform),
    checkCodegen(platform),
  ];
  console.log(`${platform}: ${results.join('; ')}`);
}
