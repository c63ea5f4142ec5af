import type { Translation } from '@/locales/translation';

import { backup } from './backup';
import { catalogue } from './catalogue';
import { common } from './common';
import { companion } from './companion';
import { detail } from './detail';
import { focus } from './focus';
import { insights } from './insights';
import { onboarding } from './onboarding';
import { plus } from './plus';
import { reminders } from './reminders';
import { rewards } from './rewards';
import { settings } from './settings';
import { sync } from './sync';
import { tasks } from './tasks';
import { widgets } from './widgets';
import { world } from './world';

export const ja: Translation<'other'> = {
  backup,
  catalogue,
  common,
  companion,
  detail,
  focus,
  insights,
  onboarding,
  plus,
  reminders,
  rewards,
  settings,
  sync,
  tasks,
  widgets,
  world,
};
