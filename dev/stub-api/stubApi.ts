import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import cors from 'cors';
import express, { type Express, type RequestHandler, type Response } from 'express';

import type { components } from '../../apps/mobile/src/services/api/schema.generated';
import { fixturePack, type Pack, SAMPLE_CLIP_PATH, SAMPLE_THUMBNAIL_PATH } from './fixtures';

type Feedback = components['schemas']['Feedback'];

type Faults = {
  /** Answers every request with status 500. */
  hasServerError: boolean;
  /** Delays every response. */
  delayMs: number;
  /** Answers GET requests with status 200 and a body that is neither JSON nor media. */
  hasMalformedBody: boolean;
  /** Closes the connection after half of a GET response's body. */
  hasInterruptedBody: boolean;
};

/** Mutable: a change applies to the next request. */
type StubState = {
  faults: Faults;
  packs: Pack[];
  receivedFeedback: Feedback[];
  /** Method and URL of each request, as in `GET /packs?since=0`. */
  receivedRequests: string[];
};

export type StubApi = StubState & { url: string; close: () => Promise<void> };

type StubApiOptions = {
  /** Defaults to a free port. */
  port?: number;
  host?: string;
  onFeedback?: (feedback: Feedback) => void;
};

export async function startStubApi({
  port = 0,
  host = '127.0.0.1',
  onFeedback,
}: StubApiOptions = {}): Promise<StubApi> {
  const state: StubState = {
    faults: {
      hasServerError: false,
      delayMs: 0,
      hasMalformedBody: false,
      hasInterruptedBody: false,
    },
    packs: [fixturePack],
    receivedFeedback: [],
    receivedRequests: [],
  };
  const server = createApp(state, onFeedback).listen(port, host);
  await once(server, 'listening');

  const url = `http://${host}:${(server.address() as AddressInfo).port}`;
  function close(): Promise<void> {
    return new Promise(resolve => {
      server.close(() => resolve());
      server.closeAllConnections();
    });
  }
  return Object.assign(state, { url, close });
}

function createApp(state: StubState, onFeedback: StubApiOptions['onFeedback']): Express {
  const app = express();
  app.use(cors(), express.json(), (request, _response, next) => {
    state.receivedRequests.push(`${request.method} ${request.url}`);
    next();
  });
  app.use(createFaultMiddleware(state));

  app.get('/packs', (request, response) => {
    const packs = state.packs.filter(pack => pack.version > Number(request.query.since ?? 0));
    if (!sendFaultyBody(response.type('json'), Buffer.from(JSON.stringify(packs)), state.faults)) {
      response.json(packs);
    }
  });
  app.get('/media/:mediaId', createFileHandler(SAMPLE_CLIP_PATH, state));
  app.get('/media/:mediaId/thumb', createFileHandler(SAMPLE_THUMBNAIL_PATH, state));
  app.post('/feedback', (request, response) => {
    const feedback = request.body as Feedback;
    state.receivedFeedback.push(feedback);
    onFeedback?.(feedback);
    response.sendStatus(204);
  });
  return app;
}

function createFaultMiddleware(state: StubState): RequestHandler {
  return (_request, response, next) => {
    const { delayMs, hasServerError } = state.faults;
    function sendResponse(): void {
      if (hasServerError) {
        response.sendStatus(500);
      } else {
        next();
      }
    }
    // No timer without a delay, so that the stub also answers under Jest's fake timers.
    if (delayMs === 0) {
      return sendResponse();
    }
    const timer = setTimeout(sendResponse, delayMs);
    response.on('close', () => clearTimeout(timer));
  };
}

function createFileHandler(filePath: string, state: StubState): RequestHandler {
  const body = readFileSync(filePath);
  return (_request, response) => {
    if (!sendFaultyBody(response.type(path.extname(filePath)), body, state.faults)) {
      response.sendFile(path.basename(filePath), { root: path.dirname(filePath) });
    }
  };
}

/** Returns false, and sends nothing, if no body fault is on. */
function sendFaultyBody(response: Response, body: Buffer, faults: Faults): boolean {
  if (faults.hasMalformedBody) {
    response.end('<html>Malformed body</html>');
    return true;
  }
  if (faults.hasInterruptedBody) {
    response.setHeader('Content-Length', body.length);
    response.write(body.subarray(0, Math.floor(body.length / 2)), () => response.socket?.end());
    return true;
  }
  return false;
}
