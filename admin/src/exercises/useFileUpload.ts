import { isCancel } from 'axios';
import { useEffect, useRef, useState } from 'react';

import type { ExerciseFileType } from '@core/admin/exercises';

import { describeError } from '../lib/errors';
import { uploadExerciseFile } from './requests';

export interface FileUpload {
  /** The uploaded fraction from 0 to 1, or null while no upload runs. */
  progress: number | null;
  errorMessage?: string;
  /** Cancels the running upload, if any. */
  startUpload: (file: Blob) => Promise<void>;
  cancelUpload: () => void;
}

type UploadState = Pick<FileUpload, 'progress' | 'errorMessage'>;

export function useFileUpload(
  fileType: ExerciseFileType,
  onUploaded: (url: string) => void,
): FileUpload {
  const [state, setState] = useState<UploadState>({ progress: null });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelUpload(): void {
    controllerRef.current?.abort();
    setState({ progress: null });
  }

  async function startUpload(file: Blob): Promise<void> {
    controllerRef.current?.abort();
    const controller = new AbortController();
    controllerRef.current = controller;
    setState({ progress: 0 });
    try {
      const url = await uploadExerciseFile(fileType, file, {
        signal: controller.signal,
        onUploadProgress({ progress = 0 }) {
          if (!controller.signal.aborted) setState({ progress });
        },
      });
      onUploaded(url);
      setState({ progress: null });
    } catch (error) {
      if (!isCancel(error)) setState({ progress: null, errorMessage: describeError(error) });
    } finally {
      // axios throttles progress events, so one can arrive after the request has settled.
      controller.abort();
    }
  }

  return { ...state, startUpload, cancelUpload };
}
