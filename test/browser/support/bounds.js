import { expect } from '@playwright/test';

export const listBounds = locators =>
  Promise.all(locators.map(locator => locator.boundingBox()));

/** Expects at least the share `ratio` of each of `locators` in the viewport. */
export const expectInViewport = async (locators, ratio) => {
  // Operating the dev panel scrolls the phone out of the browser's viewport.
  await locators[0].page().evaluate(() => scrollTo(0, 0));
  for (const locator of locators) {
    await expect(locator).toBeInViewport({ ratio });
  }
};
