export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
}

export interface DeviceClock extends Clock {
  /** Minutes east of UTC in the phone's time zone: 480 in Singapore. */
  utcOffsetMinutes(): number;
}

/** The device's clock, corrected by its last known difference from the server's. */
export interface PhoneClock extends DeviceClock {
  /** That correction, in milliseconds. */
  serverOffset(): number;
}
