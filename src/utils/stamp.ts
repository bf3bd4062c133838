/** An edit must beat the record that it replaces, even one stamped by a phone whose clock runs fast. */
export function nextStamp(now: number, previous: string | undefined): string {
  return new Date(previous ? Math.max(now, Date.parse(previous) + 1) : now).toISOString();
}
