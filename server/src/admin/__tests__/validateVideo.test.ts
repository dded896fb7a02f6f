import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { getTestVideoPath } from '@dev/testing/testVideos';

import { validateVideo } from '../validateVideo';

function readVideo(fileName) {
  return readFileSync(getTestVideoPath(fileName));
}

function getErrorCode(content) {
  try {
    validateVideo(content);
    return null;
  } catch (error) {
    return error.body.code;
  }
}

describe('validateVideo', () => {
  it.each(['h264-aac.mp4', 'h264-trailing-index.mp4'])('accepts %s', (fileName) => {
    expect(getErrorCode(readVideo(fileName))).toBeNull();
  });

  it.each([
    ['h264.mov', 'video_not_mp4'],
    ['audio-only.mp4', 'video_track_missing'],
    ['hevc.mp4', 'video_codec_unsupported'],
    ['h264-444.mp4', 'video_profile_unsupported'],
    ['h264-1440p.mp4', 'video_resolution_unsupported'],
    ['h264-mp3.mp4', 'audio_codec_unsupported'],
    ['h264-alac.mp4', 'audio_codec_unsupported'],
    ['mpeg4-part2.mp4', 'video_codec_unsupported'],
  ])('refuses %s with %s', (fileName, expectedCode) => {
    expect(getErrorCode(readVideo(fileName))).toBe(expectedCode);
  });

  it('refuses an empty file', () => {
    expect(getErrorCode(Buffer.alloc(0))).toBe('video_not_mp4');
  });

  it('refuses a file whose last sample lacks one byte', () => {
    expect(getErrorCode(readVideo('h264-aac.mp4').subarray(0, -1))).toBe('video_truncated');
  });

  it('refuses a file whose trailing index is incomplete', () => {
    expect(getErrorCode(readVideo('h264-trailing-index.mp4').subarray(0, -100))).toBe(
      'video_truncated',
    );
  });
});
