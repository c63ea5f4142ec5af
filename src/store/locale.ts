import { create } from 'zustand';

import { profileOf } from '@/domain/profile';
import { switchLanguage } from '@/locales';
import { createFormat, type Format } from '@/services/format';
import { systemLocale } from '@/services/system';

import { engine } from './app';

export const useFormat = create<Format>(() => createFormat({ language: 'en', tag: 'en', hour12: undefined }));

const wantedLocale = () => systemLocale(profileOf(engine.store.getState().data).settings.language);

/** Brings words and formats in line with the setting and the system. */
export async function followLocale(): Promise<void> {
  const locale = wantedLocale();
  await switchLanguage(locale.language);
  const { tag, hour12 } = useFormat.getState();
  if (locale.tag !== tag || locale.hour12 !== hour12) useFormat.setState(createFormat(locale), true);
}

/** Loads the data and the language. Work that starts with no screen, such as a widget's tick, awaits this first. */
export async function wakeApp(): Promise<boolean> {
  const opened = await engine.open();
  await followLocale();
  return opened;
}
