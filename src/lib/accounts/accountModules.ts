import { ChatModule } from '../chat/chatModule';
import { CommunityModule } from '../community/communityModule';
import { createDevicesModule, type DevicesModule } from '../devices/devicesModule';
import { createExercisesModule, type ExercisesModule } from '../exercises/exercisesModule';
import { createMediaModule, type MediaModule } from '../media/mediaModule';
import { PlansModule } from '../plans/plansModule';
import { createProgressModule, type ProgressModule } from '../progress/progressModule';
import { createRemindersModule, type RemindersModule } from '../reminders/remindersModule';
import { TrainingModule } from '../training/trainingModule';
import type { AccountContext, AccountModule } from './AccountContext';

export type AccountModules = {
  media: MediaModule;
  chat: ChatModule;
  community: CommunityModule;
  exercises: ExercisesModule;
  training: TrainingModule;
  devices: DevicesModule;
  plans: PlansModule;
  progress: ProgressModule;
  reminders: RemindersModule;
  dataExport: AccountModule;
};

export function createAccountModules(context: AccountContext): AccountModules {
  const media = createMediaModule(context);
  return {
    media,
    chat: new ChatModule(context, media),
    community: new CommunityModule(context, media),
    exercises: createExercisesModule(context),
    training: new TrainingModule(context),
    devices: createDevicesModule(context),
    plans: new PlansModule(context),
    progress: createProgressModule(context),
    reminders: createRemindersModule(context),
    dataExport: { clear: context.services.archiveSharing.removeArchives },
  };
}
