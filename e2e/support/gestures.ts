import type { Locator } from "@playwright/test";

const STEP_COUNT = 12;
const EDGE_INSET = 24;

/**
 * Drags one finger across `target` by `distance` points; positive is to the
 * right. A mouse drag would also press the row, so this sends touch events.
 */
export async function swipeHorizontally(
  target: Locator,
  distance: number,
  onBeforeRelease?: () => Promise<void>,
): Promise<void> {
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} has no bounding box.`);
  const startX =
    distance > 0 ? box.x + EDGE_INSET : box.x + box.width - EDGE_INSET;
  const y = box.y + box.height / 2;

  const page = target.page();
  const session = await page.context().newCDPSession(page);
  await session.send("Input.dispatchTouchEvent", {
    type: "touchStart",
    touchPoints: [{ x: startX, y }],
  });
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await session.send("Input.dispatchTouchEvent", {
      type: "touchMove",
      touchPoints: [{ x: startX + (distance * step) / STEP_COUNT, y }],
    });
  }
  await onBeforeRelease?.();
  await session.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
  });
  await session.detach();
}
