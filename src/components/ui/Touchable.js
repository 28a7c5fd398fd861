import { Pressable } from 'react-native';

import { doubleTap, pressedStyle } from '../../theme.js';

// Shared by all controls: the second press of a double tap can hit a control
// that the first one mounted, such as a dialog's destructive button.
let previousPress = {};

const isDoubleTap = ({ time, pageX, pageY }) =>
  time - previousPress.time < doubleTap.intervalMs &&
  Math.hypot(pageX - previousPress.pageX, pageY - previousPress.pageY) <
    doubleTap.distance;

/** The base of every control: applies pressedStyle, and ignores the second press of a double tap. */
const Touchable = ({ onPress, style, ...props }) => {
  const handlePress = ({ nativeEvent: { pageX, pageY } }) => {
    const press = { time: globalThis.performance.now(), pageX, pageY };
    if (!isDoubleTap(press)) {
      previousPress = press;
      onPress();
    }
  };
  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...props}
    />
  );
};

export default Touchable;
