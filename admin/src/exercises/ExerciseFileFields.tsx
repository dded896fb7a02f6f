import { type ReactNode, useRef, useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { MAX_VIDEO_SIZE, type NewExercise } from '@core/admin/exercises';

import { Alert } from '../components/Alert';
import { Button } from '../components/Button';
import { UploadField } from './UploadField';
import type { FileUpload } from './useFileUpload';

interface ExerciseFileFieldsProps {
  videoUpload: FileUpload;
  thumbnailUpload: FileUpload;
}

function captureFrame(video: HTMLVideoElement): Promise<Blob> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 });
}

export function ExerciseFileFields({
  videoUpload,
  thumbnailUpload,
}: ExerciseFileFieldsProps): ReactNode {
  const { getValues } = useFormContext<NewExercise>();
  const videoRef = useRef<HTMLVideoElement>(null);
  const [previewStatus, setPreviewStatus] = useState<'loading' | 'ready' | 'failed'>('loading');

  async function uploadCurrentFrame(): Promise<void> {
    if (videoRef.current) await thumbnailUpload.startUpload(await captureFrame(videoRef.current));
  }

  function handleFirstFrame(): void {
    setPreviewStatus('ready');
    const hasThumbnail = getValues('thumbUrl') !== '' || thumbnailUpload.progress !== null;
    if (!hasThumbnail) void uploadCurrentFrame();
  }

  return (
    <div className="stack">
      <UploadField
        name="videoUrl"
        fileType="video"
        accept="video/*"
        formatHint={`MP4 with H.264, ${MAX_VIDEO_SIZE.shortEdgePx}p or smaller, AAC or no sound`}
        upload={videoUpload}
        renderPreview={(url) => (
          <video
            ref={videoRef}
            src={url}
            aria-label="Video preview"
            preload="auto"
            controls
            loop
            playsInline
            onLoadStart={() => setPreviewStatus('loading')}
            onLoadedData={handleFirstFrame}
            onError={() => setPreviewStatus('failed')}
          />
        )}
      />
      {previewStatus === 'failed' && (
        <Alert message="This browser couldn't play the video. Check the file before you save." />
      )}
      <UploadField
        name="thumbUrl"
        fileType="thumbnail"
        accept="image/jpeg,image/png,image/webp"
        formatHint="JPEG, PNG or WebP"
        upload={thumbnailUpload}
        renderPreview={(url) => <img src={url} alt="Thumbnail preview" draggable={false} />}
      >
        <Button size="small" disabled={previewStatus !== 'ready'} onClick={uploadCurrentFrame}>
          Use video frame
        </Button>
      </UploadField>
    </div>
  );
}
