import { BackendError } from '@/utils/backend-error';

/** Statuses that the API never sends, and that filters, proxies and captive portals do. */
const BLOCKING_STATUSES = [403, 407, 418, 451, 511];

/** Throws a BackendError unless `status` and `contentType` are those of a successful API response. */
export function checkResponse(status: number, contentType: string): void {
  // The API sends no HTML. With a 5xx status, the page is that of the server's reverse proxy.
  const isForeignPage = /html/i.test(contentType) && status < 500;
  const description = `received status ${status} with Content-Type "${contentType}"`;
  if (BLOCKING_STATUSES.includes(status) || isForeignPage) {
    throw new BackendError('blocked', description);
  }
  if (status !== 200) throw new BackendError('serverError', description);
}
