import { BackendError } from '@/utils/backend-error';

/** Statuses that the API never sends, and that filters, proxies and captive portals do. */
const BLOCKING_STATUSES = [403, 407, 418, 451, 511];

/** A reverse proxy in front of a stopped server sends these with its own HTML page. */
const GATEWAY_STATUSES = [502, 503, 504];

/** Throws a BackendError unless `status` and `contentType` are those of a successful API response. */
export function checkResponse(status: number, contentType: string): void {
  const isHtml = /html/i.test(contentType);
  const description = `received status ${status} with Content-Type "${contentType}"`;
  if (BLOCKING_STATUSES.includes(status) || (isHtml && !GATEWAY_STATUSES.includes(status))) {
    throw new BackendError('blocked', description);
  }
  if (status !== 200) throw new BackendError('serverError', description);
}
