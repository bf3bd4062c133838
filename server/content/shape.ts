import { distance } from 'fastest-levenshtein';
import * as z from 'zod/mini';
import type { Path } from './jsonFile';
import type { Problem } from './problems';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const MAX_TYPOS = 3;

const KINDS: Record<string, string> = {
  string: 'text in double quotes',
  number: 'a number, without quotes',
  int: 'a whole number',
  boolean: 'true or false, without quotes',
  array: 'a list in [ ]',
  object: 'a set of fields in { }',
  url: 'a web address that starts with https:// or http://',
  date: 'a real date, written YYYY-MM-DD',
};

const quoted = (value: unknown): string => JSON.stringify(value);

/** For the rules that have no message of their own in the schema. */
function plainWords(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) return 'is missing';
  switch (issue.code) {
    case 'invalid_type':
      return `must be ${KINDS[issue.expected]}`;
    case 'invalid_format':
      return `must be ${KINDS[issue.format]}`;
    case 'invalid_value':
      return `is ${quoted(issue.input)}, but must be ${issue.values.map(quoted).join(' or ')}`;
    case 'invalid_union':
      return issue.errors.map(([first]) => first?.message).join(', or ');
    case 'too_small':
      return issue.origin === 'array' ? 'must not be empty' : `must be at least ${issue.minimum}`;
    case 'too_big':
      return `must be at most ${issue.maximum}`;
    default:
      return 'is not valid';
  }
}

function toProblems(issue: z.core.$ZodIssue, parent: Path = []): Problem[] {
  const path = [...parent, ...issue.path];
  // When a value has the right form and goes wrong further in, that is where the editor must look.
  const inner = issue.code === 'invalid_union' && issue.errors.find(([first]) => first?.path.length);
  return inner ? inner.flatMap((each) => toProblems(each, path)) : [{ path, message: issue.message }];
}

export function fieldsOf(value: unknown): Record<string, unknown> {
  return typeof value === 'object' && !Array.isArray(value) ? { ...value } : {};
}

export function itemsOf(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

function notAField(name: string, known: string[]): string {
  const typos = (field: string): number => distance(name.toLowerCase(), field.toLowerCase());
  const [nearest] = known
    .filter((field) => typos(field) <= MAX_TYPOS && typos(field) < field.length / 2)
    .sort((a, b) => typos(a) - typos(b));
  return `is not a field. ${nearest ? `Did you mean "${nearest}"?` : `The fields here are ${known.join(', ')}`}`;
}

/**
 * The shared schemas ignore unknown fields, so that an old app can read a later catalogue. In an editor's
 * file one is a typo that would silently lose a fact.
 */
function unknownFields(schema: JsonSchema, value: unknown, path: Path = []): Problem[] {
  const { anyOf, items, properties } = schema;
  if (anyOf) return anyOf.flatMap((option) => unknownFields(option, value, path));
  if (items)
    return itemsOf(value).flatMap((item, i) => unknownFields(items as JsonSchema, item, [...path, i]));
  if (!properties) return [];
  return Object.entries(fieldsOf(value)).flatMap(([name, field]) =>
    Object.hasOwn(properties, name)
      ? unknownFields(properties[name] as JsonSchema, field, [...path, name])
      : [{ path: [...path, name], message: notAField(name, Object.keys(properties)) }],
  );
}

/** Every field that is missing, misspelt or of the wrong form. */
export function shapeProblems(schema: z.ZodMiniType, value: unknown): Problem[] {
  const issues = schema.safeParse(value, { error: plainWords }).error?.issues ?? [];
  return [
    ...unknownFields(z.toJSONSchema(schema, { io: 'input' }), value),
    ...issues.flatMap((issue) => toProblems(issue)),
  ];
}

/** The fields that have the right form, so that one bad field hides no problem in the others. */
export function soundFields<S extends z.ZodMiniObject>(schema: S, value: unknown): Partial<z.infer<S>> {
  const given = fieldsOf(value);
  const sound = Object.entries<z.core.$ZodType>(schema.shape).flatMap(([name, field]) => {
    const { success, data } = z.safeParse(field, given[name]);
    return success ? [[name, data]] : [];
  });
  return Object.fromEntries(sound) as Partial<z.infer<S>>;
}
