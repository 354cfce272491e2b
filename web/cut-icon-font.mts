import { readdir, readFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const SOURCES = ['src', '../app/src', '../domain/src'];

// The icons' own release of the font that @expo/vector-icons calls MaterialCommunityIcons.
const readIconFile = (path: string): Promise<Buffer> => readFile(new URL(import.meta.resolve(`@mdi/font/${path}`)));

async function quotedWordsIn(folder: string): Promise<string[]> {
  const files = (await readdir(folder, { recursive: true })).filter((file) => /(?<!\.test)\.tsx?$/.test(file));
  const sources = await Promise.all(files.map((file) => readFile(`${folder}/${file}`, 'utf8')));
  return sources.flatMap((source) => source.match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? []);
}

/** The whole font has 7,000 icons and weighs half a megabyte compressed. This one has those that the source names. */
export async function cutIconFont(): Promise<Buffer> {
  const words = new Set((await Promise.all(SOURCES.map(quotedWordsIn))).flat());
  const rules = String(await readIconFile('css/materialdesignicons.css'));
  const icons = [...rules.matchAll(/\.mdi-([\w-]+)::before \{\s+content: "\\(\w+)"/g)];
  const used = icons.flatMap(([, name = '', hex = '']) => (words.has(name) ? [parseInt(hex, 16)] : []));
  const font = await readIconFile('fonts/materialdesignicons-webfont.ttf');
  return subsetFont(font, String.fromCodePoint(...used), { targetFormat: 'woff2' });
}
