/** A wall-clock date, `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string;

/** A wall-clock time, `HH:mm`. */
export type Time = string;

/** Milliseconds since 1970, UTC. */
export type Instant = number;

/** An instant together with how it reads on the wall in one time zone. */
export interface Moment {
  at: Instant;
  zone: string;
  day: Day;
  time: Time;
}
