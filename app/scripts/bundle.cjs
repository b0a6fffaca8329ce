// Builds the release bundle of each platform with Metro and hermesc, as Gradle
// and Xcode do, and fails if a bundle contains development code.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PLATFORMS = ['android', 'ios'];
const APP_DIRECTORY = path.resolve(__dirname, '..');
const REPOSITORY_ROOT = path.dirname(APP_DIRECTORY);
const FORBIDDEN_DIRECTORIES = ['dev', 'test'];

const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const resolvePackageFile = (packageName, filePath) =>
  path.resolve(require.resolve(`${packageName}/package.json`), '..', filePath);

const runCommand = (command, args) =>
  execFileSync(command, args, { cwd: APP_DIRECTORY, stdio: 'inherit' });

const runMetro = (platform, bundlePath) =>
  runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
    '--max-workers=2',
  ]);

const getTopLevelDirectory = absolutePath =>
  path.relative(REPOSITORY_ROOT, absolutePath).split(path.sep)[0];

const assertNoDevelopmentSources = sourceMapPath => {
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const forbiddenSources = sources.filter(source =>
    FORBIDDEN_DIRECTORIES.includes(getTopLevelDirectory(source)),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development sources: ${forbiddenSources.join(', ')}`,
    );
  }
};

const runHermesc = (bundlePath, bytecodePath) =>
  runCommand(
    resolvePackageFile(
      'hermes-compiler',
      `hermesc/${HERMESC_BY_HOST[process.platform]}`,
    ),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
  );

const buildBundle = platform => {
  const outputDirectory = path.join(APP_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');

  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });
  runMetro(platform, bundlePath);
  assertNoDevelopmentSources(`${bundlePath}.map`);
  runHermesc(bundlePath, bytecodePath);

  const sizeMb = fs.statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(1)} MB of Hermes bytecode`);
};

PLATFORMS.forEach(buildBundle);
