import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupHeaderSchema,
  backupSchema,
} from './backupSchema';

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;

export type BackupError =
  | { status: 'tooLarge' | 'empty' | 'foreign' | 'truncated' | 'newerVersion' }
  | { status: 'invalidField'; fieldPath: string };

export type BackupParseResult = { status: 'valid'; backup: Backup } | BackupError;

function validateBackup(json: unknown): BackupParseResult {
  const header = backupHeaderSchema.safeParse(json);
  if (!header.success) {
    return { status: 'foreign' };
  }
  if (header.data.version > BACKUP_VERSION) {
    return { status: 'newerVersion' };
  }
  const result = backupSchema.safeParse(json);
  return result.success
    ? { status: 'valid', backup: result.data }
    : { status: 'invalidField', fieldPath: result.error.issues[0]?.path.join('.') ?? '' };
}

export function parseBackup(text: string): BackupParseResult {
  if (text.trim() === '') {
    return { status: 'empty' };
  }
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    // `format` is the first field of a backup, so it survives truncation.
    return { status: text.includes(`"${BACKUP_FORMAT}"`) ? 'truncated' : 'foreign' };
  }
  return validateBackup(json);
}
