import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const ROOT = join(__dirname, '../..');

/** What the vendor tools leave behind on a machine that has them. */
const GENERATED = /^(Pods|build|DerivedData|xcuserdata|\..*)$/;

function walk(folder) {
  return readdirSync(join(ROOT, folder), { withFileTypes: true })
    .filter(({ name }) => !GENERATED.test(name))
    .flatMap((entry) => (entry.isDirectory() ? walk(`${folder}/${entry.name}`) : `${folder}/${entry.name}`));
}

export const nativeFiles = (pattern) =>
  ['ios', 'android', 'modules'].flatMap(walk).filter((path) => pattern.test(path));

export const FONTS = readdirSync(join(ROOT, 'assets/fonts')).filter((name) => name.endsWith('.ttf'));

export const read = (path) => readFileSync(join(ROOT, path), 'utf8');

/** The one source file of that name. */
export function source(name) {
  const paths = nativeFiles(new RegExp(`/${name}$`));
  expect(paths).toHaveLength(1);
  return read(paths[0]);
}

export const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

export const readPlist = (path) => plist.parse(read(path));

const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

/** The root element. Children are lists by tag, and attributes lose their `android:` prefix. */
export const readXml = (path) => Object.values(xml.parse(read(path))).at(-1)[0];
