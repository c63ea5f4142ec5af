import { type DayPart, type Season, SEASONS } from '@/constants/roomStyles';
import type { Moment } from '@/types/time';

export function dayPartOf({ time }: Moment): DayPart {
  if (time < '05:00' || time >= '22:00') return 'night';
  return time < '12:00' ? 'morning' : time < '18:00' ? 'afternoon' : 'evening';
}

/** The app never asks where it is, so the time zone has to tell the hemisphere. */
const SOUTHERN =
  /^(Australia|Antarctica)\/|Argentina|Buenos_Aires|Auckland|Chatham|Santiago|Punta_Arenas|Sao_Paulo|Montevideo|Asuncion|La_Paz|Lima|Johannesburg|Maputo|Harare|Gaborone|Windhoek|Maseru|Antananarivo|Mauritius/;

export const seasonOf = ({ date, zone }: Moment): Season =>
  SEASONS[(Math.floor(Number(date.slice(5, 7)) / 3) + (SOUTHERN.test(zone) ? 2 : 0)) % SEASONS.length];
