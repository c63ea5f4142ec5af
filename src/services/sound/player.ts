import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import { SOUND_FILES, type SoundName } from './files';

const players: Partial<Record<SoundName, AudioPlayer>> = {};

export async function play(name: SoundName): Promise<void> {
  // Left to its defaults, iOS stops other apps' audio and Android ignores the ringer switch.
  if (!players[name]) await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  // On iOS `play` activates the audio session on the JavaScript thread, which costs less when it is active already.
  const player = (players[name] ??= createAudioPlayer(SOUND_FILES[name], { keepAudioSessionActive: true }));
  // On Android a player that ran to its end restarts on a seek, which would skip the ringer check in `play`.
  player.pause();
  await player.seekTo(0);
  player.play();
}
