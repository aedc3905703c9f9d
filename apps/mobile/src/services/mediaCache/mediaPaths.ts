import type { MediaKind } from './mediaCache';

/** The iOS video player selects the format of a local file by its extension. */
const FILE_EXTENSIONS: Record<MediaKind, string> = { clip: 'mp4', thumbnail: 'webp' };

export function getMediaFileName(mediaId: string, kind: MediaKind): string {
  return `${mediaId}.${FILE_EXTENSIONS[kind]}`;
}

export function getMediaUrl(baseUrl: string, mediaId: string, kind: MediaKind): string {
  const clipUrl = `${baseUrl.replace(/\/$/, '')}/media/${mediaId}`;
  return kind === 'clip' ? clipUrl : `${clipUrl}/thumb`;
}
