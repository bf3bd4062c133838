export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
}

/** The phone's clock, corrected by the last known difference from the server's. */
export interface PhoneClock extends Clock {
  /** Minutes east of UTC in the phone's time zone: 480 in Singapore. */
  utcOffsetMinutes(): number;
}
