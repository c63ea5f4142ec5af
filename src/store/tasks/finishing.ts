import type { Stage } from '@/constants/catalogue';
import { milestoneOf, type Milestone } from '@/domain/rewards/milestones';
import { paidBy, type Amount, type ItemRef } from '@/domain/rewards/rewards';
import { finish, reopen } from '@/domain/tasks/finishing';
import { taskView } from '@/domain/tasks/taskView';
import { t } from '@/locales';
import { haptic } from '@/services/platform/haptics';
import { holdLists, releaseLists } from '@/store/lists/listSnapshot';
import { recordStore, dispatch } from '@/store/records/recordStore';
import { endCelebration, startCelebration, type Origin } from '@/store/rewards/celebration';
import { clearToast, showToast, useToast, type ToastMessage } from '@/store/ui/toast';
import { afterPaint } from '@/utils/afterPaint';

interface Finish {
  item: ItemRef;
  isStep: boolean;
  paid: Amount;
  milestone: Milestone | null;
  at: number;
}

/** Finishes closer together than this add up into one message. */
const QUICK_MS = 3000;

let run: { toast: ToastMessage; finishes: Finish[] } | undefined;

export const grewInto = (stage: Stage): string => t('rewards.grew', { stage: t(`common.stages.${stage}`) });

function headline(finishes: Finish[]): string {
  const milestones = finishes.flatMap(({ milestone }) => milestone ?? []);
  const grown = milestones.findLast((milestone) => milestone.kind === 'stage');
  if (grown) return grewInto(grown.stage);
  if (milestones.length > 0) return t('rewards.bloomFull');
  if (finishes.length > 1) return t('rewards.severalDone', { count: finishes.length });
  return t(finishes[0].isStep ? 'rewards.stepDone' : 'rewards.taskDone');
}

function whatFollows({ item, isStep }: Finish): string | undefined {
  const view = isStep && taskView(recordStore.store.getState().data.groups, item.ownerId);
  if (!view || view.finish) return undefined;
  const next = view.steps.find(({ done }) => !done);
  return next ? t('tasks.said.nextStep', { title: next.step.title }) : t('tasks.row.offerFinish');
}

/** Undo takes back the latest finish, and the message stays for the ones before it. */
function announce(finishes: Finish[]): void {
  const sum = (part: keyof Amount): number => finishes.reduce((total, { paid }) => total + paid[part], 0);
  const toast: ToastMessage = {
    text: headline(finishes),
    paid: { xp: sum('xp'), coins: sum('coins') },
    next: whatFollows(finishes[finishes.length - 1]),
    undo() {
      dispatch((context) => reopen(context, finishes[finishes.length - 1].item));
      releaseLists();
      endCelebration();
      if (finishes.length > 1) announce(finishes.slice(0, -1));
    },
  };
  run = { toast, finishes };
  showToast(toast);
}

/** Finishes a task or a step, with its whole reward moment. */
export function finishItem(item: ItemRef, origin?: Origin): void {
  holdLists();
  const [reward] = dispatch((context) => finish(context, item));
  if (reward?.type !== 'reward') return;

  const isStep = reward.source === 'step';
  const paid = paidBy(reward);
  const milestone = milestoneOf(recordStore.store.getState().data, reward);
  haptic(milestone ? 'success' : isStep ? 'light' : 'firm');

  const showing = run?.toast === useToast.getState().toast ? (run?.finishes ?? []) : [];
  const quick = reward.at - (showing.at(-1)?.at ?? 0) < QUICK_MS;
  announce([...(quick ? showing : []), { item, isStep, paid, milestone, at: reward.at }]);
  const announced = run;
  afterPaint(() => {
    const undone = useToast.getState().toast !== announced?.toast;
    if (!undone) startCelebration({ kind: milestone?.kind ?? (isStep ? 'step' : 'task'), paid, origin });
  });
}

export function reopenItem(item: ItemRef): void {
  holdLists();
  const [reward] = dispatch((context) => reopen(context, item));
  if (reward?.type !== 'reward') return;
  haptic('light');
  endCelebration();
  if (reward.source === 'task') showToast({ text: t('rewards.reopened') });
  else clearToast();
}
