import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Page, Route } from '@playwright/test';

import advancedCalisthenics from '../../../packages/catalog/packs/advanced-calisthenics.json';
import deskRelief from '../../../packages/catalog/packs/desk-relief.json';
import { MEDIA_DIRECTORY } from '../../support/catalog';

export const PACKS_URL = /\/api\/packs\?/;
export const MEDIA_URL = /\/api\/media\/([\w-]+)(\/thumb)?$/;
export const CLIP_URL = /\/api\/media\/[\w-]+$/;
export const FEEDBACK_URL = /\/api\/feedback$/;

function serveMedia(route: Route): Promise<void> {
  const [, mediaId, thumbnailSuffix] = MEDIA_URL.exec(route.request().url()) ?? [];
  const filePath = path.join(MEDIA_DIRECTORY, `${mediaId}.${thumbnailSuffix ? 'webp' : 'mp4'}`);
  return route.fulfill(existsSync(filePath) ? { path: filePath } : { status: 404 });
}

/** Serves the catalog's media, and no new pack. A route added later takes precedence. */
export async function routeCatalog(page: Page): Promise<void> {
  await page.route(MEDIA_URL, serveMedia);
  await page.route(PACKS_URL, route => route.fulfill({ json: [] }));
  await page.route(FEEDBACK_URL, route => route.fulfill({ status: 204 }));
}

export async function routeNewPacks(page: Page): Promise<void> {
  await page.route(PACKS_URL, route => route.fulfill({ json: [deskRelief, advancedCalisthenics] }));
}

export async function abortRequests(page: Page, url: RegExp): Promise<void> {
  await page.route(url, route => route.abort('internetdisconnected'));
}

/** Leaves the matching requests without a response. */
export async function stallRequests(page: Page, url: RegExp): Promise<void> {
  await page.route(url, () => undefined);
}
