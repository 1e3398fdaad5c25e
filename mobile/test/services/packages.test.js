import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseSync } from '@babel/core';
import { MOCKS } from '../device/packages';

// The real packages load against native modules that answer everything with themselves.
const mockNative = new Proxy(() => {}, {
  get: (_target, name) => (name === Symbol.toPrimitive ? () => '0' : mockNative),
  apply: () => mockNative,
});
jest.mock('react-native/Libraries/BatchedBridge/NativeModules', () => ({
  __esModule: true,
  default: new Proxy(
    jest.requireActual('@react-native/jest-preset/jest/mocks/NativeModules').default,
    {
      get: (known, name) => known[name] ?? mockNative,
    },
  ),
}));
jest.mock('react-native-nitro-modules', () => mockNative);

const SOURCE = join(__dirname, '../../src');

const statementsOf = (file) =>
  parseSync(readFileSync(file, 'utf8'), { filename: file }).program.body;

const exportsOf = (file) =>
  statementsOf(file)
    .filter(({ type }) => type === 'ExportNamedDeclaration')
    .flatMap(
      ({ declaration, specifiers }) => declaration?.declarations ?? declaration ?? specifiers,
    )
    .map(({ id, exported }) => (id ?? exported).name);

const importsOf = (file) =>
  statementsOf(file)
    .filter(({ type }) => type === 'ImportDeclaration')
    .flatMap(({ source, specifiers }) =>
      specifiers
        .filter(({ type }) => type === 'ImportSpecifier')
        .map(({ imported }) => ({ from: source.value, name: imported.name })),
    );

const imports = readdirSync(SOURCE, { recursive: true })
  .filter((file) => file.endsWith('.js') && !file.endsWith('.web.js'))
  .flatMap((file) => importsOf(join(SOURCE, file)));

/** What a mock offers that the real thing lacks, and any constant on which they differ. */
const inventions = (mock, real, path) =>
  Object.entries(mock).flatMap(([name, value]) => {
    const here = `${path}.${name}`;
    const actual = name === 'default' ? (real.default ?? real) : real[name];
    if (actual === mockNative) return [];
    if (actual === undefined) return [here];
    if (typeof value === 'object') return inventions(value, actual, here);
    return typeof value === 'function' || value === actual ? [] : [here];
  });

test.each(Object.keys(MOCKS))('the mock of %s invents nothing', (name) => {
  expect(inventions(MOCKS[name](), jest.requireActual(name), name)).toEqual([]);
});

test('every name imported from a React Native package is one that it exports', () => {
  const native = imports.filter(({ from }) => from in MOCKS || /^@?react-na/.test(from));
  expect(native.length).toBeGreaterThan(0);
  expect(native.filter(({ from, name }) => !(name in jest.requireActual(from)))).toEqual([]);
});

test("each service's twins export all that it does", () => {
  const files = readdirSync(join(SOURCE, 'services'));
  const namesIn = (file) => exportsOf(join(SOURCE, 'services', file));
  const missing = files.flatMap((twin) => {
    const service = twin.replace(/\.(web|android)\.js$/, '.js');
    if (service === twin || !files.includes(service)) return [];
    const held = namesIn(twin);
    return namesIn(service).flatMap((name) => (held.includes(name) ? [] : `${twin}: ${name}`));
  });
  expect(missing).toEqual([]);
});
