import type { Exercise } from '@core/exercises/schemas';

import { t } from '@/i18n';

export function formatMuscleGroup(muscleGroup: Exercise['muscleGroup']): string {
  return t(`exercises.muscleGroups.${muscleGroup}`);
}

export function formatEquipment(equipment: Exercise['equipment']): string {
  return t(`exercises.equipmentTypes.${equipment}`);
}
