import type { Pack } from '@pipstep/catalog';

import type { ApiClient, Feedback } from '@/services/api/apiClient';

export type FakeApiClient = ApiClient & {
  /** The published packs. */
  packs: Pack[];
  /** The `since` argument of each `fetchPacks` call. */
  requestedSinceValues: number[];
  sentFeedback: Feedback[];
  isOffline: boolean;
};

export function createFakeApiClient(): FakeApiClient {
  const api: FakeApiClient = {
    packs: [],
    requestedSinceValues: [],
    sentFeedback: [],
    isOffline: false,

    fetchPacks: async since => {
      api.requestedSinceValues.push(since);
      if (api.isOffline) {
        throw new Error('fetchPacks failed: isOffline is true');
      }
      const packs = api.packs.filter(pack => pack.version > since);
      return { packs, nextSince: Math.max(since, ...packs.map(pack => pack.version)) };
    },

    sendFeedback: async feedback => {
      if (api.isOffline) {
        throw new Error('sendFeedback failed: isOffline is true');
      }
      api.sentFeedback.push(feedback);
    },
  };
  return api;
}
