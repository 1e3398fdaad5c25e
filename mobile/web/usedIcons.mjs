import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import subsetFont from 'subset-font';

const MODULE = 'virtual:used-icons';
const ICONS = '@react-native-vector-icons/material-design-icons';
const SOURCE = fileURLToPath(new URL('../src', import.meta.url));

const require = createRequire(import.meta.url);

const quotedWords = async () => {
  const files = (await readdir(SOURCE, { recursive: true })).filter((file) => file.endsWith('.js'));
  const texts = await Promise.all(files.map((file) => readFile(join(SOURCE, file), 'utf8')));
  return new Set(texts.join().match(/(?<=['"])[a-z\d-]+(?=['"])/g));
};

/**
 * Gives the module `{ fontFamily, fontUrl, glyphs }`, for only those of the font's 7,000 icons that
 * the source names. So an icon's name must be written out whole.
 */
export const usedIcons = {
  name: 'used-icons',
  resolveId: { filter: { id: new RegExp(`^${MODULE}$`) }, handler: (id) => `\0${id}` },
  load: {
    filter: { id: new RegExp(`^\0${MODULE}$`) },
    async handler() {
      const words = await quotedWords();
      const glyphs = Object.fromEntries(
        Object.entries(require(`${ICONS}/glyphmaps/MaterialDesignIcons.json`))
          .filter(([name]) => words.has(name))
          .map(([name, codePoint]) => [name, String.fromCodePoint(codePoint)]),
      );
      const whole = await readFile(require.resolve(`${ICONS}/fonts/MaterialDesignIcons.ttf`));
      const source = await subsetFont(whole, Object.values(glyphs).join(''));
      const font = this.emitFile({ type: 'asset', name: 'icons.ttf', source });
      return `export const fontFamily = 'MaterialDesignIcons';
        export const fontUrl = import.meta.ROLLUP_FILE_URL_${font};
        export const glyphs = ${JSON.stringify(glyphs)};`;
    },
  },
};
