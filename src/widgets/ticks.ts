import { momentOf } from '@/domain/time/calendar';
import { finishTicked, type WidgetTick } from '@/domain/widgets/widgets';
import { currentContext, dispatch, recordStore } from '@/store/records/recordStore';
import { readNow } from '@/store/time/clock';

/** Finishes a task as of the tap, so that the reward goes to that day and to that moment's companion. */
export async function takeTick(tick: WidgetTick): Promise<void> {
  const now = readNow();
  const tapped = momentOf(Math.min(tick.at, now.at), now);
  // What was finished on that day may be archived by now, and decides whether this pays and whether it fills the bloom.
  await Promise.all([recordStore.loadTasks([tick.id]), recordStore.loadHistory(tapped.day)]);
  dispatch(() => finishTicked(currentContext(tapped), tick));
}
