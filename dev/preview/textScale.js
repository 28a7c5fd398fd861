const SCALED_PROPERTIES = ['font-size', 'line-height'];

/** Makes the app's text follow setTextScale, as it follows a phone's text size. */
export const enableTextScaling = () => {
  const { sheet } = document.getElementById('react-native-stylesheet');
  for (const { style } of sheet.cssRules) {
    for (const property of SCALED_PROPERTIES) {
      const value = style?.getPropertyValue(property);
      if (value?.endsWith('px')) {
        style.setProperty(property, `calc(${value} * var(--text-scale))`);
      }
    }
  }
};

export const setTextScale = scale =>
  document.documentElement.style.setProperty('--text-scale', scale);
