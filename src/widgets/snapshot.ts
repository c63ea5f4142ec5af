import { PORTRAITS } from '@/constants/portraits';
import { stageOf } from '@/domain/companion/growth';
import { countdownText, endsAt, plannedMs, remainingMs } from '@/domain/focus/focus';
import { openList } from '@/domain/lists/lists';
import { profileOf } from '@/domain/profile/profile';
import type { Context } from '@/domain/records/data';
import { listDayOf } from '@/domain/tasks/dates';
import { taskView } from '@/domain/tasks/taskView';
import { finishStamp } from '@/domain/widgets/widgets';
import { t } from '@/locales';
import { useFormat } from '@/store/ui/locale';
import type { RunningFocus } from '@/types/focus';
import type { Instant } from '@/types/time';

const ROWS = 4;

/** The scheme is the one in app.config.ts. */
export const linkTo = (path: string): string => `gentledolist:///${path}`;

export interface WidgetTask {
  id: string;
  title: string;
  /** Empty when it has none. */
  time: string;
  link: string;
  finishStamp: number;
  finishLabel: string;
  finishedLabel: string;
}

/** All that any widget shows, already in words. It has no null in it, which iOS could not store. */
export interface Snapshot {
  done: number;
  target: number;
  tasks: WidgetTask[];
  portrait: number;
  link: string;
  /** Opens quick add with the keyboard up. */
  addLink: string;
  words: {
    add: string;
    today: string;
    bloom: string;
    next: string;
    empty: string;
    allDone: string;
    /** For `done` and each count after it, since iOS counts its own ticks while the app is closed. */
    bloomLabels: string[];
    /** Empty when every task is listed. */
    more: string;
  };
}

const portraitOf = ({ data, companionId }: Context): number =>
  PORTRAITS[companionId][stageOf(data.totals.xp[companionId] ?? 0)];

export function snapshotOf(context: Context): Snapshot {
  const { data, now } = context;
  const { due, stillAround } = openList(data.groups, 'today', now);
  const open = [...due, ...stillAround];
  const done = data.bloom[now.day] ?? 0;
  const target = profileOf(data).settings.bloomTarget;
  return {
    done,
    target,
    portrait: portraitOf(context),
    link: linkTo(''),
    addLink: linkTo('?add=1'),
    tasks: open.slice(0, ROWS).map(({ id, title, dueDate, dueTime }) => ({
      id,
      title,
      time: dueTime && listDayOf({ dueDate, dueTime }, now) === now.day ? useFormat.getState().time(dueTime) : '',
      link: linkTo(`task/${encodeURIComponent(id)}`),
      finishStamp: finishStamp(data.groups, id),
      finishLabel: t('widgets.finish', { title }),
      finishedLabel: t('widgets.finished', { title }),
    })),
    words: {
      add: t('widgets.add'),
      today: t('common.today'),
      bloom: t('widgets.bloom'),
      next: t('widgets.next'),
      empty: t('widgets.empty'),
      allDone: t('widgets.allDone'),
      bloomLabels: Array.from({ length: ROWS + 1 }, (_, ticks) =>
        t('widgets.bloomLabel', { done: done + ticks, target }),
      ),
      more: open.length > ROWS ? t('widgets.more', { count: open.length - ROWS }) : '',
    },
  };
}

/** The running timer, as the lock screen shows it. It changes with a pause, never with the passing of time. */
export interface FocusSnapshot {
  title: string;
  body: string;
  /** Null while paused. */
  endsAt: Instant | null;
  plannedMs: number;
  /** What is left of a paused timer. */
  paused: { text: string; share: number } | null;
  end: { title: string; body: string };
  portrait: number;
}

export function focusSnapshotOf(context: Context, focus: RunningFocus): FocusSnapshot {
  const { data, now, companionId } = context;
  const name = profileOf(data).companions[companionId]?.nickname || t(`common.kinds.${companionId}`);
  const left = remainingMs(focus, now.at);
  const paused = focus.resumedAt === null ? { text: countdownText(left), share: left / plannedMs(focus) } : null;
  return {
    title: (focus.taskId && taskView(data.groups, focus.taskId)?.task.title) || t('widgets.focus.title'),
    body: paused ? t('widgets.focus.paused', { time: paused.text }) : t('widgets.focus.running', { name }),
    endsAt: endsAt(focus),
    plannedMs: plannedMs(focus),
    paused,
    end: { title: t('widgets.focus.endTitle'), body: t('widgets.focus.endBody') },
    portrait: portraitOf(context),
  };
}
