import { create } from 'zustand';

import { profileOf } from '@/domain/profile/profile';
import { switchLanguage } from '@/locales';
import { createFormat, type Format } from '@/services/platform/format';
import { systemLocale } from '@/services/platform/system';
import { recordStore } from '@/store/records/recordStore';
import { readNow } from '@/store/time/clock';

export const useFormat = create<Format>(() => createFormat({ language: 'en', tag: 'en', hour12: undefined }));

const wantedLocale = () => systemLocale(profileOf(recordStore.store.getState().data).settings.language);

/** Brings words and formats in line with the setting and the system. */
export async function followLocale(): Promise<void> {
  const locale = wantedLocale();
  await switchLanguage(locale.language);
  const { tag, hour12 } = useFormat.getState();
  if (locale.tag !== tag || locale.hour12 !== hour12) useFormat.setState(createFormat(locale), true);
}

/** Loads the data and the language. Work that starts with no screen, such as a widget's tick, awaits this first. */
export async function loadApp(): Promise<boolean> {
  const opened = await recordStore.open();
  // Only now is it known when the day starts, and in the small hours it may still be the one before.
  if (opened) await recordStore.loadHistory(readNow().day).catch(() => {});
  await followLocale();
  return opened;
}
