/** A wall-clock date, `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string;

/** A wall-clock time, `HH:mm`. */
export type Time = string;

/** Milliseconds since 1970, UTC. */
export type Instant = number;

/** The hour at which one day gives way to the next. */
export const DAY_STARTS = [0, 2, 4, 6] as const;
export type DayStart = (typeof DAY_STARTS)[number];

/** An instant together with how it reads on the wall in one time zone. */
export interface Moment {
  at: Instant;
  zone: string;
  dayStart: DayStart;
  /** What the calendar says. */
  date: Day;
  /** The day that lists and the bloom are on. Until `dayStart` that is still the one before `date`. */
  day: Day;
  time: Time;
}
