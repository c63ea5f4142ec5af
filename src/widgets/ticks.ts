import { momentAt } from '@/domain/time/calendar';
import { finishTicked, type WidgetTick } from '@/domain/widgets/widgets';
import { currentContext, dispatch } from '@/store/records/recordStore';

/** Finishes a task as of the tap, so that the reward goes to that day and to that moment's companion. */
export function takeTick(tick: WidgetTick): void {
  dispatch(({ now }) => finishTicked(currentContext(momentAt(Math.min(tick.at, now.at), now.zone)), tick));
}
