const SWIPE_DISTANCE = 200;
const EDGE_MARGIN = 20;

/** Drags to the left, starting near the top right corner of `locator`. */
export async function swipeLeft(page, locator) {
  const { x, y, width } = await locator.boundingBox();
  const startX = x + width - EDGE_MARGIN;
  await page.mouse.move(startX, y + EDGE_MARGIN);
  await page.mouse.down();
  await page.mouse.move(startX - SWIPE_DISTANCE, y + EDGE_MARGIN, { steps: 10 });
  await page.mouse.up();
}
