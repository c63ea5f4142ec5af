import type { Stage } from '@/constants/catalogue';
import { finish, reopen } from '@/domain/finishing';
import { milestoneOf, type Milestone } from '@/domain/milestones';
import { paidBy, type Amount, type Earner } from '@/domain/rewards';
import { taskView } from '@/domain/taskView';
import { t } from '@/locales';
import { haptic } from '@/services/haptics';

import { afterPaint } from './afterPaint';
import { engine, perform } from './app';
import { endCheer, startCheer, type Origin } from './cheer';
import { clearNotice, showNotice, useNotice, type Notice } from './notice';
import { holdLists, releaseLists } from './shown';

interface Finish {
  item: Earner;
  isStep: boolean;
  paid: Amount;
  milestone: Milestone | null;
  at: number;
}

/** Finishes closer together than this add up into one message. */
const QUICK_MS = 3000;

let run: { notice: Notice; finishes: Finish[] } | undefined;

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
  const view = isStep && taskView(engine.store.getState().data.groups, item.ownerId);
  if (!view || view.finish) return undefined;
  const next = view.steps.find(({ done }) => !done);
  return next ? t('tasks.said.nextStep', { title: next.step.title }) : t('tasks.row.offerFinish');
}

/** Undo takes back the latest finish, and the message stays for the ones before it. */
function announce(finishes: Finish[]): void {
  const sum = (part: keyof Amount): number => finishes.reduce((total, { paid }) => total + paid[part], 0);
  const notice: Notice = {
    text: headline(finishes),
    paid: { xp: sum('xp'), coins: sum('coins') },
    next: whatFollows(finishes[finishes.length - 1]),
    undo() {
      perform((context) => reopen(context, finishes[finishes.length - 1].item));
      releaseLists();
      afterPaint(endCheer);
      if (finishes.length > 1) announce(finishes.slice(0, -1));
    },
  };
  run = { notice, finishes };
  showNotice(notice);
}

/** Finishes a task or a step, with its whole reward moment. */
export function finishItem(item: Earner, origin?: Origin): void {
  holdLists();
  const [reward] = perform((context) => finish(context, item));
  if (reward?.type !== 'reward') return;

  const isStep = reward.source === 'step';
  const paid = paidBy(reward);
  const milestone = milestoneOf(engine.store.getState().data, reward);
  haptic(milestone ? 'success' : isStep ? 'light' : 'firm');

  const showing = run?.notice === useNotice.getState().notice ? (run?.finishes ?? []) : [];
  const quick = reward.at - (showing.at(-1)?.at ?? 0) < QUICK_MS;
  announce([...(quick ? showing : []), { item, isStep, paid, milestone, at: reward.at }]);
  const announced = run;
  afterPaint(() => {
    const undone = useNotice.getState().notice !== announced?.notice;
    if (!undone) startCheer({ kind: milestone?.kind ?? (isStep ? 'step' : 'task'), paid, origin });
  });
}

export function reopenItem(item: Earner): void {
  holdLists();
  const [reward] = perform((context) => reopen(context, item));
  if (reward?.type !== 'reward') return;
  haptic('light');
  afterPaint(endCheer);
  if (reward.source === 'task') showNotice({ text: t('rewards.reopened') });
  else clearNotice();
}
