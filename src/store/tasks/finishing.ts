import type { Stage } from '@/constants/catalogue';
import type { Groups } from '@/domain/records/data';
import { type Milestone, milestonesOf } from '@/domain/rewards/milestones';
import { type Amount, type ItemRef, paidBy } from '@/domain/rewards/rewards';
import { finish, isDone, reopen } from '@/domain/tasks/finishing';
import { taskView } from '@/domain/tasks/taskView';
import { t } from '@/locales';
import { haptic } from '@/services/platform/haptics';
import { holdLists, releaseLists } from '@/store/lists/listSnapshot';
import { dispatch, recordStore } from '@/store/records/recordStore';
import { type CelebrationKind, endCelebration, type Origin, startCelebration } from '@/store/rewards/celebration';
import { nextTimeText } from '@/store/routines/nextTime';
import { showToast, type ToastMessage, useToast } from '@/store/ui/toast';
import { dispatchUndoable } from '@/store/ui/undoably';
import { afterPaint } from '@/utils/afterPaint';

interface Finish {
  item: ItemRef;
  title: string;
  isStep: boolean;
  paid: Amount;
  milestones: Milestone[];
  at: number;
}

/** Finishes closer together than this add up into one message. */
const QUICK_MS = 3000;

let run: { toast: ToastMessage; finishes: Finish[] } | undefined;

export const grewInto = (stage: Stage): string => t('rewards.grew', { stage: t(`common.stages.${stage}`) });

const liveGroups = (): Groups => recordStore.store.getState().data.groups;

function titleOf({ itemId, ownerId }: ItemRef): string {
  const view = taskView(liveGroups(), ownerId);
  return view?.steps.find(({ step }) => step.id === itemId)?.step.title ?? view?.task.title ?? '';
}

function headline(finishes: Finish[]): string {
  const milestones = finishes.flatMap((each) => each.milestones);
  const grown = milestones.findLast((milestone) => milestone.kind === 'stage');
  if (grown) return grewInto(grown.stage);
  if (milestones.some(({ kind }) => kind === 'bloom')) return t('rewards.bloomFull');
  if (finishes.length > 1) return t('rewards.severalDone', { count: finishes.length });
  if (milestones.length > 0) return t('rewards.proud');
  return t(finishes[0].isStep ? 'rewards.stepDone' : 'rewards.taskDone');
}

function nextStepText({ ownerId }: ItemRef): string | undefined {
  const view = taskView(liveGroups(), ownerId);
  if (!view || view.finish) return undefined;
  const next = view.steps.find(({ done }) => !done);
  return next ? t('tasks.said.nextStep', { title: next.step.title }) : t('tasks.row.offerFinish');
}

/** Undo takes back the latest finish, and the message stays for the ones before it. */
function announce(finishes: Finish[]): void {
  const sum = (part: keyof Amount): number => finishes.reduce((total, { paid }) => total + paid[part], 0);
  const { item, title, isStep, milestones } = finishes[finishes.length - 1];
  const toast: ToastMessage = {
    text: [headline(finishes), !isStep && nextTimeText(item.ownerId)].filter(Boolean).join(' '),
    subject: title,
    paid: { xp: sum('xp'), coins: sum('coins') },
    milestones,
    next: isStep ? nextStepText(item) : undefined,
    undo() {
      dispatch((context) => reopen(context, item));
      releaseLists();
      endCelebration();
      if (finishes.length > 1) announce(finishes.slice(0, -1));
    },
  };
  run = { toast, finishes };
  showToast(toast);
}

function stepKind({ ownerId }: ItemRef): CelebrationKind {
  const steps = taskView(liveGroups(), ownerId)?.steps ?? [];
  const ticked = steps.filter(({ done }) => done).length;
  return ticked === steps.length ? 'lastStep' : ticked === 1 ? 'firstStep' : 'step';
}

/** Finishes a task or a step, with its whole reward moment. */
export function finishItem(item: ItemRef, origin?: Origin): void {
  holdLists();
  const [reward] = dispatch((context) => finish(context, item));
  if (reward?.type !== 'reward') return;

  const isStep = reward.source === 'step';
  const paid = paidBy(reward);
  const milestones = milestonesOf(recordStore.store.getState().data, reward);
  haptic(milestones.length > 0 ? 'success' : isStep ? 'light' : 'firm');

  const showing = run?.toast === useToast.getState().toast ? (run?.finishes ?? []) : [];
  const quick = reward.at - (showing.at(-1)?.at ?? 0) < QUICK_MS;
  announce([...(quick ? showing : []), { item, title: titleOf(item), isStep, paid, milestones, at: reward.at }]);
  const kind = milestones.at(0)?.kind ?? (isStep ? stepKind(item) : 'task');
  afterPaint(() => isDone(liveGroups(), item) && startCelebration({ kind, paid, origin }));
}

export function reopenItem(item: ItemRef): void {
  holdLists();
  const { records, undo } = dispatchUndoable((context) => reopen(context, item));
  if (records.length === 0) return;
  haptic('light');
  endCelebration();
  showToast({ text: t('rewards.reopened'), subject: titleOf(item), undo });
}
