import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme.js';

const GRID_SIZE = 24;
const STROKE_WIDTH = 2;

const drawLine = (startX, startY, endX, endY) => {
  const width = Math.hypot(endX - startX, endY - startY) + STROKE_WIDTH;
  return {
    left: (startX + endX - width) / 2,
    top: (startY + endY - STROKE_WIDTH) / 2,
    width,
    height: STROKE_WIDTH,
    radius: STROKE_WIDTH,
    angle: Math.atan2(endY - startY, endX - startX),
  };
};

const drawOutline = (left, top, width, height, radius) => ({
  left,
  top,
  width,
  height,
  radius,
});

const SHAPES = {
  check: [drawLine(5, 13, 10, 18), drawLine(10, 18, 19, 7)],
  close: [drawLine(6, 6, 18, 18), drawLine(18, 6, 6, 18)],
  back: [drawLine(15, 5, 8, 12), drawLine(8, 12, 15, 19)],
  rings: [drawOutline(1, 1, 22, 22, 11), drawOutline(7, 7, 10, 10, 5)],
  pause: [drawOutline(4, 3, 6, 18, 2), drawOutline(14, 3, 6, 18, 2)],
  warning: [
    drawOutline(1, 1, 22, 22, 11),
    drawLine(12, 7, 12, 13),
    drawLine(12, 16.8, 12, 17),
  ],
  person: [drawOutline(7, 1, 10, 10, 5), drawOutline(3, 13, 18, 10, 5)],
  message: [
    drawOutline(1, 3, 22, 18, 5),
    drawLine(7, 10, 17, 10),
    drawLine(7, 14, 13, 14),
  ],
  clock: [
    drawOutline(1, 1, 22, 22, 11),
    drawLine(12, 7, 12, 12),
    drawLine(12, 12, 15.5, 14.5),
  ],
  sliders: [
    drawLine(2, 7, 14, 7),
    drawOutline(14, 3, 8, 8, 4),
    drawOutline(2, 13, 8, 8, 4),
    drawLine(10, 17, 22, 17),
  ],
};

const getShapeStyle = (
  { left, top, width, height, radius, angle },
  scale,
  color,
) => ({
  left: left * scale,
  top: top * scale,
  width: width * scale,
  height: height * scale,
  borderRadius: radius * scale,
  ...(angle === undefined
    ? { borderColor: color, borderWidth: STROKE_WIDTH * scale }
    : { backgroundColor: color, transform: [{ rotate: `${angle}rad` }] }),
});

const Icon = ({ name, color = 'text', size = GRID_SIZE }) => (
  <View aria-hidden style={{ width: size, height: size }}>
    {SHAPES[name].map((shape, index) => (
      <View
        key={index}
        style={[
          styles.shape,
          getShapeStyle(shape, size / GRID_SIZE, colors[color]),
        ]}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({ shape: { position: 'absolute' } });

export default Icon;
