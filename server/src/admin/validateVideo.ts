import { createFile, MP4BoxBuffer, type Track } from 'mp4box';

import { MAX_VIDEO_SIZE, type VideoErrorCode } from '@core/admin/exercises';
import { createFieldError } from '@core/common/api';

import { RequestError } from '../http/RequestError';

const QUICKTIME_BRAND = 'qt  ';
/** An RFC 6381 codec string. The group captures `profile_idc` in hexadecimal. */
const H264_CODEC_PATTERN = /^avc1\.([\da-f]{2})/;
/** Baseline, Main and High, which are all 8-bit 4:2:0. */
const SUPPORTED_H264_PROFILES = [66, 77, 100];
/** AAC-LC, HE-AAC and HE-AAC v2. */
const SUPPORTED_AUDIO_CODECS = ['mp4a.40.2', 'mp4a.40.5', 'mp4a.40.29'];

interface MediaTracks {
  videoTracks: Track[];
  audioTracks: Track[];
}

function createVideoError(code: VideoErrorCode, message: string): RequestError {
  return new RequestError(415, createFieldError(code, 'body', message));
}

function hasMp4Signature(content: Buffer): boolean {
  const boxType = content.toString('latin1', 4, 8);
  const majorBrand = content.toString('latin1', 8, 12);
  return boxType === 'ftyp' && majorBrand !== QUICKTIME_BRAND;
}

/** Returns null if the `moov` box is missing or malformed, or a sample ends past `content`. */
function parseTracks(content: Buffer): MediaTracks | null {
  try {
    const file = createFile();
    file.appendBuffer(MP4BoxBuffer.fromArrayBuffer(new Uint8Array(content).buffer, 0));
    file.flush();
    const { hasMoov, tracks } = file.getInfo();
    const hasAllSamples = ({ id }: Track): boolean =>
      file.getTrackSamplesInfo(id).every(({ offset, size }) => offset + size <= content.length);
    if (!hasMoov || !tracks.every(hasAllSamples)) return null;

    // mp4box classifies a track with an unknown codec as metadata, so the handler type decides.
    const selectTracks = (handlerType: string): Track[] =>
      tracks.filter(({ id }) => file.getTrackById(id).mdia.hdlr.handler === handlerType);
    return { videoTracks: selectTracks('vide'), audioTracks: selectTracks('soun') };
  } catch {
    return null;
  }
}

function validateVideoTrack({ codec, video }: Track): void {
  const [, profileHex] = H264_CODEC_PATTERN.exec(codec) ?? [];
  if (!profileHex || !video)
    throw createVideoError(
      'video_codec_unsupported',
      `video codec must be H.264 (avc1), received ${codec}`,
    );

  const profile = Number.parseInt(profileHex, 16);
  if (!SUPPORTED_H264_PROFILES.includes(profile)) {
    const message = `H.264 profile must be Baseline, Main or High, received profile_idc ${profile}`;
    throw createVideoError('video_profile_unsupported', message);
  }

  const { width, height } = video;
  const { longEdgePx, shortEdgePx } = MAX_VIDEO_SIZE;
  if (Math.max(width, height) > longEdgePx || Math.min(width, height) > shortEdgePx) {
    const message = `resolution must be at most ${longEdgePx} x ${shortEdgePx}, received ${width} x ${height}`;
    throw createVideoError('video_resolution_unsupported', message);
  }
}

function validateAudioTrack({ codec }: Track): void {
  if (!SUPPORTED_AUDIO_CODECS.includes(codec))
    throw createVideoError('audio_codec_unsupported', `audio codec must be AAC, received ${codec}`);
}

/** Throws unless the container describes a video that iOS and Android play. It decodes no frame. */
export function validateVideo(content: Buffer): void {
  if (!hasMp4Signature(content)) throw createVideoError('video_not_mp4', 'must be an MP4 file');
  const tracks = parseTracks(content);
  if (!tracks) throw createVideoError('video_truncated', 'is a truncated or malformed MP4 file');
  if (!tracks.videoTracks.some((track) => track.nb_samples > 0))
    throw createVideoError('video_track_missing', 'must have a video track with samples');
  tracks.videoTracks.forEach(validateVideoTrack);
  tracks.audioTracks.forEach(validateAudioTrack);
}
