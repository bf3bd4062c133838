export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Singapore keeps UTC+8 all year, so its clock needs arithmetic and no time zone data. */
export const SINGAPORE_OFFSET_MINUTES = 480;

export interface WallClock {
  /** YYYY-MM-DD. */
  date: string;
  /** 0 is Sunday. */
  weekday: number;
  /** Minutes since midnight. */
  minutes: number;
}

/** What a calendar and a clock show at an instant: in Singapore, unless another offset is given. */
export function wallClock(instant: number, utcOffsetMinutes: number = SINGAPORE_OFFSET_MINUTES): WallClock {
  const shifted = new Date(instant + utcOffsetMinutes * MINUTE);
  return {
    date: shifted.toISOString().slice(0, 10),
    weekday: shifted.getUTCDay(),
    minutes: shifted.getUTCHours() * 60 + shifted.getUTCMinutes(),
  };
}

/** An instant as NEA writes it: 2027-01-09T10:00:00+08:00. */
export function toSingaporeIso(instant: number): string {
  return `${new Date(instant + SINGAPORE_OFFSET_MINUTES * MINUTE).toISOString().slice(0, 19)}+08:00`;
}

export function startOfHour(instant: number): number {
  return Math.floor(instant / HOUR) * HOUR;
}

/** "HH:mm" as minutes since midnight. */
export function minutesOf(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));
}
