import { accounts } from './accounts';
import { chat } from './chat';
import { coaching } from './coaching';
import { common } from './common';
import { community } from './community';
import { dataExport } from './dataExport';
import { devices } from './devices';
import { exercises } from './exercises';
import { food } from './food';
import { habits } from './habits';
import { media } from './media';
import { plans } from './plans';
import { progress } from './progress';
import { reminders } from './reminders';
import { schedule } from './schedule';
import { settings } from './settings';
import { sync } from './sync';
import { training } from './training';
import { watch } from './watch';
import { wellbeing } from './wellbeing';

export const en = {
  accounts,
  chat,
  coaching,
  common,
  community,
  dataExport,
  devices,
  exercises,
  food,
  habits,
  media,
  plans,
  progress,
  reminders,
  schedule,
  settings,
  sync,
  training,
  watch,
  wellbeing,
};
