import createClient from 'openapi-fetch';

import type { CrashReporter } from '@/services/crashReporter/crashReporter';

import type { ApiClient } from './apiClient';
import { parsePackResponse } from './parsePackResponse';
import { ResponseError } from './responseError';
import { runWithTimeout } from './runWithTimeout';
import type { paths } from './schema.generated';

type ApiClientOptions = {
  baseUrl: string;
  crashReporter: CrashReporter;
};

/** The error omits the response body, because a 422 body can repeat the feedback message. */
function assertStatus(requestName: string, response: Response, expectedStatus: number): void {
  if (response.status !== expectedStatus) {
    throw new ResponseError(`${requestName} returned status ${response.status}`);
  }
}

export function createApiClient({ baseUrl, crashReporter }: ApiClientOptions): ApiClient {
  const client = createClient<paths>({ baseUrl });

  async function sendRequest<Result>(
    request: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await runWithTimeout(request);
    } catch (error) {
      if (error instanceof ResponseError) {
        crashReporter.recordError(error);
      }
      throw error;
    }
  }

  return {
    fetchPacks: since =>
      sendRequest(async signal => {
        const { data, response } = await client.GET('/packs', {
          params: { query: { since } },
          // Reading text separates a network failure during the body from malformed JSON.
          parseAs: 'text',
          signal,
        });
        assertStatus('GET /packs', response, 200);

        const { packs, nextSince, errors } = parsePackResponse(data ?? '', since);
        errors.forEach(error => crashReporter.recordError(error));
        return { packs, nextSince };
      }),

    sendFeedback: feedback =>
      sendRequest(async signal => {
        const { response } = await client.POST('/feedback', {
          body: feedback,
          parseAs: 'text',
          signal,
        });
        assertStatus('POST /feedback', response, 204);
      }),
  };
}
