import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';
import { nativeFiles, read } from './files';

registerDynamicLanguage({ kotlin, swift });

/** The parser marks what it cannot read as ERROR, and makes up an empty node for what it finds missing. */
function faultyLines(node) {
  const isFault = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isFault ? [node.range().start.line + 1] : node.children().flatMap(faultyLines);
}

const faults = (language, code) => faultyLines(parse(language, code).root());

test.each([
  ['swift', 'func draw() { print("kite" }'],
  ['swift', 'struct Kite { let tail: Int'],
  ['kotlin', 'fun draw() { println("kite" }'],
  ['kotlin', 'class Kite { val tail = 1'],
])('the %s parser finds the fault in %s', (language, code) => {
  expect(faults(language, code)).not.toEqual([]);
});

test.each(nativeFiles(/\.(swift|kt)$/))('%s parses', (path) => {
  expect(faults(path.endsWith('.kt') ? 'kotlin' : 'swift', read(path))).toEqual([]);
});

test.each(nativeFiles(/\.(xml|plist|entitlements|xcprivacy|storyboard|xcscheme)$/))(
  '%s is well-formed',
  (path) => {
    expect(XMLValidator.validate(read(path))).toBe(true);
  },
);

test('nothing is left of the project template', () => {
  const leftovers =
    /helloworld|com\.example|org\.name|androiddebugkey|EXUpdates|modules\.updates|KitedayTests/i;
  const files = nativeFiles(/(?<!\.png|\.jar|\.lock)$/);
  expect(files.filter((path) => leftovers.test(path + read(path)))).toEqual([]);
});
