import type { Locator } from '@playwright/test';

/** Drags `row` by `distanceX` pixels, which is negative for a swipe to the left. */
export async function swipeRow(row: Locator, distanceX: number): Promise<void> {
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error('the row to swipe is not visible');
  const startX = distanceX < 0 ? box.x + box.width - 1 : box.x + 1;
  const y = box.y + box.height / 2;

  const { mouse } = row.page();
  await mouse.move(startX, y);
  await mouse.down();
  await mouse.move(startX + distanceX, y, { steps: 20 });
  await mouse.up();
}
