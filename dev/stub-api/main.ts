import { parseArgs } from 'node:util';

import { startStubApi } from './stubApi';

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      host: { type: 'string' },
      port: { type: 'string', default: '8000' },
      'delay-ms': { type: 'string', default: '0' },
      'server-error': { type: 'boolean', default: false },
      'malformed-body': { type: 'boolean', default: false },
      'interrupted-body': { type: 'boolean', default: false },
    },
  });
  const delayMs = Number(values['delay-ms']);
  if (!Number.isInteger(delayMs) || delayMs < 0) {
    throw new Error(`--delay-ms must be a non-negative integer, got ${values['delay-ms']}`);
  }

  const stubApi = await startStubApi({
    host: values.host,
    port: Number(values.port),
    onFeedback: feedback => console.log('Feedback:', feedback),
  });
  stubApi.faults = {
    delayMs,
    hasServerError: values['server-error'],
    hasMalformedBody: values['malformed-body'],
    hasInterruptedBody: values['interrupted-body'],
  };
  console.log(`Stub API: ${stubApi.url}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
