import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';

import { type ExerciseFileType, MAX_FILE_BYTES, type NewExercise } from '@core/admin/exercises';
import type { Exercise } from '@core/exercises/schemas';

import { api, fetchItems } from '../lib/api';
import { UserFacingError } from '../lib/errors';
import { formatMegabytes } from '../lib/format';

export function useExercises(): UseQueryResult<Exercise[]> {
  return useQuery({ queryKey: ['exercises'], queryFn: () => fetchItems<Exercise>('/exercises') });
}

/** Creates an exercise when `exerciseId` is undefined. */
export async function saveExercise(
  exerciseId: string | undefined,
  fields: NewExercise,
): Promise<string> {
  if (exerciseId) await api.patch(`/admin/exercises/${exerciseId}`, fields);
  else await api.post('/admin/exercises', fields);
  return `${fields.name} is saved.`;
}

export async function setExerciseArchived(
  { id, name }: Exercise,
  isArchived: boolean,
): Promise<string> {
  await api.patch(`/admin/exercises/${id}`, { isArchived });
  return isArchived ? `${name} is archived.` : `${name} is back in the library.`;
}

/** Returns the URL of the stored file. An oversized file is refused without a request. */
export async function uploadExerciseFile(
  fileType: ExerciseFileType,
  file: Blob,
  options: Pick<AxiosRequestConfig, 'signal' | 'onUploadProgress'>,
): Promise<string> {
  const maxBytes = MAX_FILE_BYTES[fileType];
  if (file.size > maxBytes)
    throw new UserFacingError(
      `This file is ${formatMegabytes(file.size)}. A ${fileType} can be up to ${formatMegabytes(maxBytes)}.`,
    );
  const { data } = await api.post<{ url: string }>(`/admin/exercise-files/${fileType}`, file, {
    ...options,
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: 0,
  });
  return data.url;
}
