import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { hideCountdown, showCountdown } from '@/services/reminders/countdown';
import { currentContext } from '@/store/records/recordStore';

import { TICK, widgetFor } from './AndroidWidgets';
import { snapshotOf } from './snapshot';
import { takeTick } from './ticks';
import type { Surfaces } from './types';

/** The names are those in app.config.ts. */
const NAMES = ['Bloom', 'Tasks'];

const draw = (info: WidgetInfo): WidgetRepresentation => widgetFor(info, snapshotOf(currentContext()));

export const surfaces: Surfaces = {
  async publish() {
    await Promise.all(NAMES.map((widgetName) => requestWidgetUpdate({ widgetName, renderWidget: draw })));
  },

  showFocus: (focus) => (focus ? showCountdown(focus, focus.endsAt, focus.portrait) : hideCountdown()),

  listen(runInBackground) {
    // Every event ends in `publish`, which draws all the widgets, a new or resized one among them.
    registerWidgetTaskHandler(async ({ widgetAction, clickAction, clickActionData }) => {
      if (widgetAction === 'WIDGET_DELETED') return;
      const at = Date.now();
      await runInBackground(async () => {
        // Android does not say when the tap was, so a repeat is known by the stamp that the row was drawn with.
        if (clickAction === TICK)
          await takeTick({ id: String(clickActionData?.id), at, asOf: Number(clickActionData?.asOf) });
      });
    });
  },
};
