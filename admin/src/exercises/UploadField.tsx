import { Upload } from 'lucide-react';
import { type ChangeEvent, type DragEvent, type ReactNode, useId, useRef } from 'react';
import { useController } from 'react-hook-form';

import { type ExerciseFileType, MAX_FILE_BYTES, type NewExercise } from '@core/admin/exercises';

import { Button } from '../components/Button';
import { FieldMessage } from '../components/Fields';
import { formatMegabytes } from '../lib/format';
import type { FileUpload } from './useFileUpload';

interface UploadFieldProps {
  name: 'videoUrl' | 'thumbUrl';
  fileType: ExerciseFileType;
  /** The `accept` attribute of the file input. */
  accept: string;
  formatHint: string;
  upload: FileUpload;
  renderPreview: (url: string) => ReactNode;
  /** Additional buttons. */
  children?: ReactNode;
}

export function UploadField({
  name,
  fileType,
  accept,
  formatHint,
  upload,
  renderPreview,
  children,
}: UploadFieldProps): ReactNode {
  const { field, fieldState } = useController<NewExercise, typeof name>({ name });
  const inputRef = useRef<HTMLInputElement>(null);
  const messageId = useId();
  const isUploading = upload.progress !== null;
  const selectLabel = field.value ? `Replace ${fileType}` : `Choose ${fileType}`;

  function uploadSelectedFile({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (file) void upload.startUpload(file);
    // Without the reset, selecting the same file again fires no `change` event.
    target.value = '';
  }

  function uploadDroppedFile(event: DragEvent): void {
    event.preventDefault();
    const [file] = event.dataTransfer.files;
    if (file) void upload.startUpload(file);
  }

  return (
    <fieldset
      className="upload-field"
      data-file-type={fileType}
      onDragOver={(event) => event.preventDefault()}
      onDrop={uploadDroppedFile}
    >
      <legend className="label">{fileType}</legend>
      <div className="upload-preview">
        {field.value ? (
          renderPreview(field.value)
        ) : (
          <span className="drop-hint caption">
            <Upload />
            Drop a file here
          </span>
        )}
      </div>
      <div className="field">
        {upload.progress !== null && (
          <label className="caption upload-progress">
            {upload.progress < 1
              ? `Uploading ${Math.floor(upload.progress * 100)}%`
              : 'Checking the file'}
            <progress value={upload.progress} />
          </label>
        )}
        <div className="actions">
          <input ref={inputRef} type="file" accept={accept} hidden onChange={uploadSelectedFile} />
          <Button
            ref={field.ref}
            size="small"
            aria-describedby={messageId}
            onClick={isUploading ? upload.cancelUpload : () => inputRef.current?.click()}
          >
            {isUploading ? 'Cancel upload' : selectLabel}
          </Button>
          {children}
        </div>
        <FieldMessage
          id={messageId}
          error={upload.errorMessage ?? fieldState.error?.message}
          hint={`${formatHint}, up to ${formatMegabytes(MAX_FILE_BYTES[fileType])}.`}
        />
      </div>
    </fieldset>
  );
}
