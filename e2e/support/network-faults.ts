import type { Page, Route } from '@playwright/test';

/** Answers as a community's content filter does. */
export function answerWithBlockPage(route: Route): Promise<void> {
  return route.fulfill({ status: 418, contentType: 'text/html', body: '<h1>Blocked</h1>' });
}

/**
 * Makes the community's next download deliver half of the server's file and then wait until it is
 * aborted. `page.route` cannot send part of a body, so this wraps the page's `fetch`.
 */
export async function stallDownload(page: Page, communityId: string): Promise<void> {
  await page.evaluate((path) => {
    const originalFetch = window.fetch;
    window.fetch = async (url, options) => {
      if (!String(url).endsWith(path)) return originalFetch(url, options);
      window.fetch = originalFetch;
      const bytes = new Uint8Array(await (await originalFetch(url, options)).arrayBuffer());
      return new Response(
        new ReadableStream({
          start(controller) {
            controller.enqueue(bytes.subarray(0, Math.ceil(bytes.length / 2)));
            options?.signal?.addEventListener('abort', () => controller.error());
          },
        }),
      );
    };
  }, `/communities/${communityId}/directory`);
}
