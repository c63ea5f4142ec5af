import { momentAt } from '@/domain/calendar';
import { finishTicked, type Tick } from '@/domain/widgets';
import { currentContext, perform } from '@/store/app';

/** Finishes a task as of the tap, so that the reward goes to that day and to that moment's companion. */
export function takeTick(tick: Tick): void {
  perform(({ now }) => finishTicked(currentContext(momentAt(Math.min(tick.at, now.at), now.zone)), tick));
}
