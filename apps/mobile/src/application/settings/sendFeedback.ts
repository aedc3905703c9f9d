import type { AppContext } from '@/application/appContext';

import { updateSettings } from './updateSettings';

/** Sends the draft and clears it. The draft stays when the request fails. */
export async function sendFeedbackDraft(context: AppContext): Promise<'sent' | 'offline'> {
  const { api, device } = context.services;
  const message = context.store.getState().settings.feedbackDraft.trim();
  try {
    await api.sendFeedback({ message, appVersion: device.appVersion, platform: device.platform });
  } catch {
    // The API client reports the failures that are not caused by the network.
    return 'offline';
  }
  updateSettings(context, { feedbackDraft: '' });
  return 'sent';
}
