const SCALED_PROPERTIES = ['font-size', 'line-height'];

const scaleRule = ({ style }) => {
  for (const property of SCALED_PROPERTIES) {
    const value = style?.getPropertyValue(property);
    if (value?.endsWith('px')) {
      style.setProperty(property, `calc(${value} * var(--text-scale))`);
    }
  }
};

/** Makes the app's text follow setTextScale, as it follows a phone's text size. */
export const enableTextScaling = () => {
  const { cssRules } = document.getElementById('react-native-stylesheet').sheet;
  let scaledRuleCount = 0;
  // A screen adds its rules when it is first shown.
  new MutationObserver(() => {
    if (cssRules.length > scaledRuleCount) {
      scaledRuleCount = cssRules.length;
      [...cssRules].forEach(scaleRule);
    }
  }).observe(document.body, { childList: true, subtree: true });
};

export const setTextScale = scale =>
  document.documentElement.style.setProperty('--text-scale', scale);
