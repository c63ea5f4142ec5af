import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { SoundName } from '../src/services/sound/files';

const FOLDER = path.resolve(__dirname, '../assets/sounds');
const RATE = 22_050;
const ATTACK_S = 0.006;
const RELEASE_S = 0.08;

type Note = { start: number; hertz: number; decay: number };
/** `peak` is a share of full scale. */
type Tune = { seconds: number; peak: number; notes: Note[] };

// One pentatonic scale, so that sounds which overlap in a quick run of ticks never clash.
const [G4, C5, E5, G5, A5, C6] = [392, 523.25, 659.25, 783.99, 880, 1046.5];

const run = (gap: number, decay: number, ...pitches: number[]): Note[] =>
  pitches.map((hertz, index) => ({ start: index * gap, hertz, decay }));

const TUNES: Record<SoundName, Tune> = {
  step: { seconds: 0.35, peak: 0.2, notes: run(0, 0.07, G5) },
  task: { seconds: 0.65, peak: 0.28, notes: run(0.085, 0.12, G5, C6) },
  bloom: { seconds: 1.5, peak: 0.32, notes: run(0.09, 0.26, C5, E5, G5, A5, C6) },
  focus: { seconds: 2.6, peak: 0.36, notes: run(0.3, 0.5, G4, C5, E5) },
};

/** Like a kalimba's tine: a pure tone, with overtones that are quieter and die sooner. */
const PARTIALS = [
  { ratio: 1, level: 1 },
  { ratio: 2, level: 0.18 },
  { ratio: 4, level: 0.06 },
];

function pluck({ start, hertz, decay }: Note, time: number): number {
  const age = time - start;
  if (age < 0) return 0;
  const tone = PARTIALS.reduce(
    (sum, { ratio, level }) =>
      sum + level * Math.exp((-age * ratio) / decay) * Math.sin(2 * Math.PI * hertz * ratio * age),
    0,
  );
  return Math.min(1, age / ATTACK_S) * tone;
}

function samplesOf({ seconds, peak, notes }: Tune): number[] {
  const mixed = Array.from({ length: Math.round(seconds * RATE) }, (_, index) => {
    const time = index / RATE;
    return Math.min(1, (seconds - time) / RELEASE_S) * notes.reduce((sum, note) => sum + pluck(note, time), 0);
  });
  const loudest = mixed.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return mixed.map((sample) => (sample * peak) / loudest);
}

/** Mono 16-bit PCM, which every platform plays with no decoder delay. */
function wav(samples: number[]): Buffer {
  const file = Buffer.alloc(44 + samples.length * 2);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Length of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channels
  file.writeUInt32LE(RATE, 24);
  file.writeUInt32LE(RATE * 2, 28); // Bytes a second
  file.writeUInt16LE(2, 32); // Bytes a frame
  file.writeUInt16LE(16, 34); // Bits a sample
  file.write('data', 36);
  file.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => file.writeInt16LE(Math.round(sample * 32_767), 44 + index * 2));
  return file;
}

mkdirSync(FOLDER, { recursive: true });
for (const [name, tune] of Object.entries(TUNES)) writeFileSync(path.join(FOLDER, `${name}.wav`), wav(samplesOf(tune)));
