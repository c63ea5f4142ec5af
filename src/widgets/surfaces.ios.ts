import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { createLiveActivity, createWidget, widgetsDirectory, type WidgetTimelineEntry } from 'expo-widgets';

import { DARK, LIGHT } from '@/constants/theme';
import { timelineMoments, type WidgetTick } from '@/domain/widgets/widgets';
import { currentContext, recordStore } from '@/store/records/recordStore';

import { FocusActivity, type FocusProps } from './FocusActivity.ios';
import { linkTo, snapshotOf } from './snapshot';
import { takeTick } from './ticks';
import { TodayWidget, type TodayProps } from './TodayWidget.ios';
import type { Surfaces } from './types';

/** The name is the one in app.config.ts. All sizes share one timeline, so a tick on one shows on the others. */
const widget = createWidget<TodayProps>('TodayWidget', TodayWidget);
const activities = createLiveActivity<FocusProps>('FocusActivity', FocusActivity);

/** The extension can read only the shared folder. A picture that cannot be put there is left out. */
async function shared(portrait: number): Promise<string> {
  try {
    const asset = Asset.fromModule(portrait);
    const file = new File(widgetsDirectory, `${asset.hash}.png`);
    if (!file.exists)
      await new File((await asset.downloadAsync()).localUri ?? asset.uri).copy(file, { overwrite: true });
    return file.uri;
  } catch (error) {
    console.warn(error);
    return '';
  }
}

/** A tap is stored only in the entry that was showing. The earliest comes first, and is the one that pays. */
const waitingTicks = async (): Promise<WidgetTick[]> =>
  (await widget.getTimeline()).flatMap(({ props }) => props.ticks ?? []).sort((a, b) => a.at - b.at);

let published: string | undefined;

/** Publishing erases the taps, so it waits until they are stored and no more have come meanwhile. */
async function publish(): Promise<void> {
  const ticks = await waitingTicks();
  for (const tick of ticks) await takeTick(tick);
  if (ticks.length > 0 && !(await recordStore.flush())) return;

  const { data, now } = currentContext();
  const entries: WidgetTimelineEntry<TodayProps>[] = [];
  for (const moment of timelineMoments(data.groups, now)) {
    const snapshot = snapshotOf(currentContext(moment));
    const props = { snapshot, light: LIGHT, dark: DARK, portrait: await shared(snapshot.portrait), ticks: [] };
    entries.push({ date: new Date(moment.at), props });
  }

  const how = JSON.stringify([now.zone, now.day, entries.map(({ date, props }, index) => [index && date, props])]);
  if ((await waitingTicks()).length > ticks.length) return publish();
  // iOS rations a widget's reloads.
  if (ticks.length === 0 && how === published) return;
  widget.updateTimeline(entries);
  published = how;
}

export const surfaces: Surfaces = {
  publish,

  async showFocus(focus) {
    const running = activities.getInstances();
    for (const extra of running.slice(focus ? 1 : 0)) await extra.end('immediate');
    if (!focus) return;
    const props = { focus, light: LIGHT, dark: DARK, portrait: await shared(focus.portrait) };
    const staleDate = focus.endsAt === null ? undefined : new Date(focus.endsAt);
    if (running.length > 0) return running[0].update(props, staleDate);
    // This throws while live activities are switched off or the app is in the background, and is tried again later.
    activities.start(props, linkTo('focus'), staleDate);
  },

  // A tap runs in the extension and does not wake the app. It is found in the timeline when the app next runs.
  listen() {},
};
