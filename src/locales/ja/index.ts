import type { Translation } from '@/locales/translation';

import { album } from './album';
import { backup } from './backup';
import { capture } from './capture';
import { catalogue } from './catalogue';
import { common } from './common';
import { companion } from './companion';
import { deleted } from './deleted';
import { detail } from './detail';
import { focus } from './focus';
import { importing } from './importing';
import { insights } from './insights';
import { lists } from './lists';
import { onboarding } from './onboarding';
import { plus } from './plus';
import { reminders } from './reminders';
import { rewards } from './rewards';
import { routines } from './routines';
import { search } from './search';
import { settings } from './settings';
import { sync } from './sync';
import { tasks } from './tasks';
import { today } from './today';
import { widgets } from './widgets';
import { world } from './world';

export const ja: Translation<'other'> = {
  album,
  backup,
  capture,
  catalogue,
  common,
  companion,
  deleted,
  detail,
  focus,
  importing,
  insights,
  lists,
  onboarding,
  plus,
  reminders,
  rewards,
  routines,
  search,
  settings,
  sync,
  tasks,
  today,
  widgets,
  world,
};
