/** Folds what differs between keyboards and habits: case, width, spaces and punctuation. */
export function fold(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s'’‘"“”.,:;/()@&\u200B-\u200F-]/g, '');
}

/** Search boxes take no more than this. */
export const MAX_QUERY_LENGTH = 60;
