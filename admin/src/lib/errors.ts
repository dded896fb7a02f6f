import { isAxiosError } from 'axios';

import { MAX_VIDEO_SIZE, type VideoErrorCode } from '@core/admin/exercises';
import { type ErrorBody, errorResponseSchema } from '@core/common/api';
import { MAX_UPLOAD_PIXEL_COUNT } from '@core/media/schemas';

/** An error whose `message` is displayed unchanged. */
export class UserFacingError extends Error {}

const VIDEO_ERROR_MESSAGES: Record<VideoErrorCode, string> = {
  video_not_mp4: "This isn't an MP4 file. Export the video as MP4 with H.264.",
  video_truncated: 'This file is cut short or damaged. Export or copy it again.',
  video_track_missing: 'This file has no picture. Choose a video.',
  video_codec_unsupported:
    "This video isn't H.264, so some phones can't play it. Export it as H.264.",
  video_profile_unsupported:
    "Phones can't play this H.264 profile. Export it as 8-bit Baseline, Main or High.",
  video_resolution_unsupported: `Some phones can't play a picture this large. Export it at ${MAX_VIDEO_SIZE.longEdgePx} × ${MAX_VIDEO_SIZE.shortEdgePx} or smaller.`,
  audio_codec_unsupported:
    "The sound isn't AAC, so some phones can't play it. Export it with AAC or without sound.",
};

const ERROR_MESSAGES: Record<string, string> = {
  ...VIDEO_ERROR_MESSAGES,
  account_suspended: 'This account is suspended.',
  coach_has_clients: 'She still has clients. Move them first.',
  coach_not_invited: 'She no longer needs an invitation.',
  email_taken: 'An account already uses this email address.',
  exercise_name_taken: 'Another exercise has this name. It may be archived.',
  image_too_large: `Choose a picture of up to ${MAX_UPLOAD_PIXEL_COUNT / 1_000_000} megapixels.`,
  incorrect_password: "That isn't your current password.",
  invalid_credentials: "That email and password don't match.",
  invalid_image: "This isn't a complete JPEG, PNG or WebP picture.",
  invalid_link: 'This link has expired or was already used. Ask for a new one.',
  mail_unavailable: "Sorrel can't send email right now, so nothing was changed. Try again soon.",
  media_storage_full: "The server's storage is full. Free some space, then upload it again.",
  not_found: 'This no longer exists. Someone may have just removed it.',
  payload_too_large: 'This file is too large for the server.',
  rate_limited: 'Too many tries. Wait a few minutes, then try again.',
  unauthorized: 'You were signed out. Sign in again.',
  upload_not_found: 'This upload has expired. Choose the file again.',
  validation_failed: "Sorrel couldn't accept this. Check it and try again.",
};

export function getErrorBody(error: unknown): ErrorBody | undefined {
  return isAxiosError(error)
    ? errorResponseSchema.safeParse(error.response?.data).data?.error
    : undefined;
}

export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (isAxiosError(error) && !error.response)
    return "We can't reach Sorrel. Check your connection and try again.";
  return ERROR_MESSAGES[getErrorBody(error)?.code ?? ''] ?? 'Something went wrong. Try again.';
}
