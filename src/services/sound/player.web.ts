import { Asset } from 'expo-asset';

import { SOUND_FILES, type SoundName } from './files';

const players: Partial<Record<SoundName, HTMLAudioElement>> = {};

/** expo-audio's web player drops the promise of `play`, so a browser that blocks sound would raise an uncaught error. */
export async function play(name: SoundName): Promise<void> {
  const player = (players[name] ??= new Audio(Asset.fromModule(SOUND_FILES[name]).uri));
  player.currentTime = 0;
  await player.play();
}
