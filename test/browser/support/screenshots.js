export const SCREENSHOT_DIRECTORY = 'test-results/screenshots';

// Runs in the page.
const findScrollState = () => {
  const root =
    document.querySelector('[aria-modal]') ?? document.getElementById('phone');
  const scrollContainer = [...root.querySelectorAll('div')].find(
    element =>
      element.scrollHeight > element.clientHeight &&
      getComputedStyle(element).overflowY === 'auto',
  );
  return { scrollContainer, scrollTop: scrollContainer?.scrollTop };
};

const saveFullLengthScreenshot = async (page, path) => {
  const scrollState = await page.evaluateHandle(findScrollState);
  const hiddenHeight = await scrollState.evaluate(
    ({ scrollContainer }) =>
      scrollContainer &&
      scrollContainer.scrollHeight - scrollContainer.clientHeight,
  );
  if (!hiddenHeight) {
    return;
  }
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: height + hiddenHeight });
  await page.screenshot({ path });
  await page.setViewportSize({ width, height });
  await scrollState.evaluate(({ scrollContainer, scrollTop }) => {
    scrollContainer.scrollTop = scrollTop;
  });
};

/** Saves NAME.png, and NAME-full.png if the screen scrolls. */
export const saveScreenshots = async (page, name) => {
  await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${name}.png` });
  await saveFullLengthScreenshot(
    page,
    `${SCREENSHOT_DIRECTORY}/${name}-full.png`,
  );
};
