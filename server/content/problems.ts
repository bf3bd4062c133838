import type { JsonFile, Path } from './jsonFile';

export interface Problem {
  path: Path;
  /** Reads on from the field's name: "is missing". */
  message: string;
}

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Positions in lists are left out, since the line number finds a row more quickly. */
export function fieldName(path: Path): string {
  return path.filter((key) => typeof key === 'string').join('.') || 'the file';
}

/** One error that lists every problem, in the order of the file. */
export function problemsError(file: JsonFile, problems: Problem[], label = fieldName): Error {
  const rows = problems
    .map((problem) => ({ ...problem, line: file.lineOf(problem.path) }))
    .sort((a, b) => a.line - b.line)
    .map(({ line, path, message }) => `  line ${line}: ${label(path)} ${message}`);
  return new Error([`${file.name} has ${counted(rows.length, 'problem')}:`, ...rows].join('\n'));
}

/** The rows of a list that repeat an earlier row's `field`. */
export function repeats<F extends string>(
  list: string,
  rows: Partial<Record<F, string>>[],
  field: F,
): Problem[] {
  const seen = new Set<string>();
  return rows.flatMap((row, index) => {
    const value = row[field];
    if (value === undefined) return [];
    if (seen.has(value)) return [{ path: [list, index, field], message: `"${value}" is already used above` }];
    seen.add(value);
    return [];
  });
}
