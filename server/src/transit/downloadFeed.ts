import {InputError} from '../InputError';
import {FeedFault} from './FeedFault';

const MAX_FEED_BYTES = 32 * 1024 * 1024;
const MAX_REDIRECTS = 5;

type KeyHeader = Record<string, string>;

export function parseHeader(setting?: string): KeyHeader {
  if (!setting) {
    return {};
  }
  const [, name, value] = /^([\w.-]+) *: *([!-~][ -~]*)$/.exec(setting) ?? [];
  if (!name) {
    throw new InputError(
      'NAVMAP_GTFS_RT_HEADER must be one header, like "x-api-key: KEY".',
    );
  }
  return {[name]: value};
}

/** `Retry-After` holds seconds or a date. */
function pauseMsOf({headers}: Response, nowMs: number): number {
  const after = headers.get('retry-after') ?? '';
  return /^\d+$/.test(after)
    ? Number(after) * 1000
    : Date.parse(after) - nowMs || 0;
}

/** `fetch` would carry the key along a redirect to another host. */
async function follow(first: URL, headers: KeyHeader, signal: AbortSignal) {
  let url = first;
  for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
    const response = await fetch(url, {
      signal,
      redirect: 'manual',
      headers: url.origin === first.origin ? headers : {},
    });
    const location = response.headers.get('location');
    if (!location || Math.floor(response.status / 100) !== 3) {
      return response;
    }
    await response.body?.cancel();
    url = new URL(location, url);
  }
  throw new FeedFault('too many redirects');
}

export async function downloadFeed(
  url: URL,
  headers: KeyHeader,
  signal: AbortSignal,
  now: () => number,
): Promise<Buffer> {
  const response = await follow(url, headers, signal);
  if (!response.ok) {
    await response.body?.cancel();
    throw new FeedFault(
      `status ${response.status}`,
      pauseMsOf(response, now()),
    );
  }
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for await (const chunk of response.body ?? []) {
    bytes += chunk.length;
    if (bytes > MAX_FEED_BYTES) {
      throw new FeedFault(`larger than ${MAX_FEED_BYTES / 2 ** 20} MB`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
