export type SoundName = 'step' | 'task' | 'bloom' | 'focus';

export const SOUND_FILES: Record<SoundName, number> = {
  step: require('../../../assets/sounds/step.wav'),
  task: require('../../../assets/sounds/task.wav'),
  bloom: require('../../../assets/sounds/bloom.wav'),
  focus: require('../../../assets/sounds/focus.wav'),
};
