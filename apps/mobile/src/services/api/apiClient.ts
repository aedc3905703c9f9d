import type { Pack } from '@pipstep/catalog';

import type { DeviceInfo } from '@/services/device/deviceInfo';

export type PackUpdate = {
  /** The valid packs of the response. Each invalid pack is omitted and reported. */
  packs: Pack[];
  /** The `since` value for the next request. It stays below the version of any invalid pack. */
  nextSince: number;
};

export type Feedback = {
  message: string;
  appVersion: string;
  platform: DeviceInfo['platform'];
};

/**
 * Each request has a total timeout of 10 s, is never retried and rejects on any failure. Error
 * statuses and malformed responses also go to the crash reporter; network failures do not.
 */
export type ApiClient = {
  fetchPacks: (since: number) => Promise<PackUpdate>;
  sendFeedback: (feedback: Feedback) => Promise<void>;
};
