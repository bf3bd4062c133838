import { isUtf8 } from 'node:buffer';
import { printParseErrorCode, visit } from 'jsonc-parser';
import { readWithin } from './files';

const MAX_MEGABYTES = 5;

const SYNTAX_ERRORS: Partial<Record<ReturnType<typeof printParseErrorCode>, string>> = {
  InvalidSymbol: 'text and field names must be in straight double quotes (")',
  CommaExpected: 'a comma is missing before this',
  ColonExpected: 'a colon is missing before this',
  PropertyNameExpected: 'a field name is missing, or the comma before this is one too many',
  ValueExpected: 'a value is missing, or the comma before this is one too many',
  CloseBraceExpected: 'a closing } is missing',
  CloseBracketExpected: 'a closing ] is missing',
  EndOfFileExpected: 'nothing may follow the last }',
  UnexpectedEndOfString: 'text must end with a double quote on the same line',
  InvalidEscapeCharacter: 'a backslash must be written twice',
  InvalidCommentToken: 'comments are not allowed',
};

export type Path = readonly PropertyKey[];

export interface JsonFile {
  name: string;
  value: unknown;
  /** The line of a field or, when the field is missing, of the nearest thing around it. */
  lineOf(path: Path): number;
}

/**
 * The line on which each field and object starts. JSON.parse cannot stand in: it names no line for an
 * error, and silently keeps only the last of two fields with one name.
 */
function findLines(name: string, text: string): Map<string, number> {
  const lines = new Map<string, number>();
  function refuse(line: number, column: number, reason: string): never {
    throw new Error(`${name} is not valid JSON. Line ${line + 1}, column ${column + 1}: ${reason}`);
  }
  visit(
    text,
    {
      onError: (code, _offset, _length, line, column) =>
        refuse(line, column, SYNTAX_ERRORS[printParseErrorCode(code)] ?? 'this cannot be read'),
      onObjectBegin(_offset, _length, line, _column, path) {
        lines.set(JSON.stringify(path()), line + 1);
      },
      onObjectProperty(field, _offset, _length, line, column, parent) {
        const key = JSON.stringify([...parent(), field]);
        if (lines.has(key)) refuse(line, column, `"${field}" was already given on line ${lines.get(key)}`);
        lines.set(key, line + 1);
      },
    },
    { disallowComments: true },
  );
  return lines;
}

export async function readJsonFile(name: string): Promise<JsonFile> {
  const bytes = await readWithin(name, MAX_MEGABYTES);
  if (!isUtf8(bytes)) throw new Error(`${name} is not UTF-8 text. Save it again with the encoding UTF-8`);
  // TextDecoder drops the byte order mark that Windows Notepad may write.
  const text = new TextDecoder().decode(bytes);
  if (!text.trim()) throw new Error(`${name} is empty`);

  const lines = findLines(name, text);
  const lineOf = (path: Path): number =>
    lines.get(JSON.stringify(path)) ?? (path.length ? lineOf(path.slice(0, -1)) : 1);
  return { name, value: JSON.parse(text), lineOf };
}
