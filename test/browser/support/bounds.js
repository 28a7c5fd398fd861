export const listBounds = locators =>
  Promise.all(locators.map(locator => locator.boundingBox()));
