import { setTimeout } from 'node:timers/promises';

import { MINUTE_MS, SECOND_MS } from '@/domain/time/clock';

import type { PhotoSource } from './photoSource';

/** Wikimedia serves only its standard thumbnail widths, of which this is one. */
const THUMBNAIL_WIDTH_PX = 1280;
const REQUEST_INTERVAL_MS = SECOND_MS;
const REQUEST_TIMEOUT_MS = MINUTE_MS;
const DEFAULT_RETRY_AFTER_MS = MINUTE_MS;
const MAX_ATTEMPT_COUNT = 3;
const RETRYABLE_STATUSES = [429, 503];

interface ImageInfoResponse {
  query?: { pages?: { imageinfo?: { thumburl?: string }[] }[] };
}

interface MediaWikiOptions {
  /** The editor's e-mail address or URL, which Wikimedia requires in the User-Agent. */
  contact: string;
  sleep?: (durationMs: number) => Promise<unknown>;
}

/** Downloads each photo from the MediaWiki file page in its `sourceUrl`, one request at a time. */
export function createMediaWikiPhotoSource({
  contact,
  sleep = setTimeout,
}: MediaWikiOptions): PhotoSource {
  if (!/^[\x21-\x7e]+$/.test(contact)) {
    throw new Error('--contact must be an ASCII e-mail address or URL without spaces');
  }
  const headers = { 'User-Agent': `AfterrainPhotoBot/1.0 (${contact})` };

  async function sendRequest(url: URL): Promise<Response> {
    for (let attemptCount = 1; ; attemptCount += 1) {
      await sleep(REQUEST_INTERVAL_MS);
      const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
      const response = await fetch(url, { headers, signal });
      if (response.ok) return response;
      await response.body?.cancel();
      if (!RETRYABLE_STATUSES.includes(response.status) || attemptCount === MAX_ATTEMPT_COUNT) {
        throw new Error(`${url.host} responded with HTTP ${response.status}`);
      }
      const retryAfterMs = Number(response.headers.get('Retry-After')) * SECOND_MS;
      await sleep(retryAfterMs || DEFAULT_RETRY_AFTER_MS);
    }
  }

  return {
    concurrency: 1,
    skipsStoredPhotos: true,
    async readPhoto({ sourceUrl }) {
      const infoResponse = await sendRequest(buildImageInfoUrl(sourceUrl));
      const info = (await infoResponse.json()) as ImageInfoResponse;
      const thumbnailUrl = info.query?.pages?.[0]?.imageinfo?.[0]?.thumburl;
      if (!thumbnailUrl) throw new Error(`no image exists at sourceUrl ${sourceUrl}`);
      const imageResponse = await sendRequest(new URL(thumbnailUrl, sourceUrl));
      return new Uint8Array(await imageResponse.arrayBuffer());
    },
  };
}

/** Thumbnail URLs are not a stable interface, so they are looked up through the wiki's API. */
function buildImageInfoUrl(sourceUrl: string): URL {
  const { origin, pathname } = new URL(sourceUrl);
  const title = /^\/wiki\/(File:.+)$/.exec(decodeURIComponent(pathname))?.[1];
  if (!title) throw new Error(`sourceUrl ${sourceUrl} is not a /wiki/File: page`);
  const query = new URLSearchParams({
    action: 'query',
    format: 'json',
    formatversion: '2',
    redirects: '1',
    prop: 'imageinfo',
    iiprop: 'url',
    iiurlwidth: String(THUMBNAIL_WIDTH_PX),
    titles: title,
  });
  return new URL(`/w/api.php?${query}`, origin);
}
