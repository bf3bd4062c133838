import type { Period } from '../../src/types/venue';

/** A row of the week's hours, or a period of one date, which has no `day`. */
export type Row = Period & { day?: number };

/** Whether `later`, which starts no earlier in the week, starts while `row` is still open. */
function runsInto(row: Row, later: Row, daysLater: number): boolean {
  const overnight = row.close <= row.open;
  if (daysLater === 0) return overnight || later.open < row.close;
  return daysLater === 1 && overnight && later.open < row.close;
}

/** Each row that starts before the one ahead of it has closed. Saturday night is ahead of Sunday. */
export function overlaps(rows: readonly Row[]): { index: number; row: Row; ahead: Row }[] {
  const sorted = rows
    .map((row, index) => ({ row, index, day: row.day ?? 0 }))
    .sort((a, b) => a.day - b.day || a.row.open.localeCompare(b.row.open));
  return sorted.flatMap(({ row, index, day }, place) => {
    const ahead = sorted.at(place - 1);
    const wrapped = place === 0 ? 7 : 0;
    return ahead && runsInto(ahead.row, row, day + wrapped - ahead.day)
      ? [{ index, row, ahead: ahead.row }]
      : [];
  });
}
