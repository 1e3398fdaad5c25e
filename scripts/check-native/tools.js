import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const MOBILE = fileURLToPath(new URL('../../mobile', import.meta.url));
export const PLATFORMS = ['android', 'ios'];
export const SAMPLE_SERVER = 'https://race.example.org';
export const OS_BIN = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[
  process.platform
];

export const requireFromApp = createRequire(join(MOBILE, 'package.json'));
export const packageDir = (name) => dirname(requireFromApp.resolve(`${name}/package.json`));
export const read = (path) => readFileSync(join(MOBILE, path), 'utf8');

export const filesIn = (folder, pattern) =>
  readdirSync(join(MOBILE, folder), { recursive: true })
    .map((file) => join(folder, file))
    .filter((path) => pattern.test(path));

export const scratch = mkdtempSync(join(tmpdir(), 'check-native-'));
process.on('exit', () => rmSync(scratch, { recursive: true }));

export const run = async (command, args, settings = {}) => {
  const env = { ...process.env, SERVER_URL: SAMPLE_SERVER, MAPBOX_TOKEN: '', ...settings };
  const { stdout } = await promisify(execFile)(command, args, {
    cwd: MOBILE,
    env,
    maxBuffer: 2 ** 28,
  });
  return stdout;
};

export const reactNative = (args, settings) =>
  run(process.execPath, [join(packageDir('react-native'), 'cli.js'), ...args], settings);

/** A release bundle, made as Gradle and Xcode make it. Its source map lies beside it. */
export const bundle = async (
  platform,
  { entry = 'index.js', config = 'metro.config.js', settings } = {},
) => {
  const output = join(scratch, `${platform}.js`);
  await reactNative(
    [
      ...['bundle', '--platform', platform, '--dev', 'false', '--minify', 'false'],
      ...['--entry-file', entry, '--config', config, '--bundle-output', output],
      ...['--sourcemap-output', `${output}.map`, '--assets-dest', join(scratch, platform)],
    ],
    settings,
  );
  return output;
};

export const linkedPackages = async () => JSON.parse(await reactNative(['config'])).dependencies;
