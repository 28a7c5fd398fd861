/** Locates the visible lucide icons with `name` inside the locator `scope`. */
export const getIcon = (scope, name) =>
  scope.locator(`svg.lucide-${name}`).filter({ visible: true });
