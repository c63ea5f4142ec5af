import { profileOf } from '@/domain/profile/profile';
import type { SoundName } from '@/services/sound/files';
import { play } from '@/services/sound/player';
import { recordStore } from '@/store/records/recordStore';

/** A device that refuses, as during a phone call, just stays quiet. */
export function playSound(name: SoundName): void {
  if (profileOf(recordStore.store.getState().data).settings.sound) play(name).catch(() => {});
}
