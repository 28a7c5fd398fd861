export const colors = {
  background: '#0f172a',
  card: '#1e293b',
  border: '#334155',
  controlBorder: '#7c8ba1',
  text: '#f8fafc',
  secondaryText: '#cbd5e1',
  mutedText: '#94a3b8',
  primary: '#2563eb',
  danger: '#dc2626',
  link: '#93c5fd',
  success: '#34d399',
  warning: '#fde047',
  error: '#fca5a5',
  backdrop: 'rgba(2, 6, 23, 0.85)',
};

export const stateColors = {
  Active: { foreground: '#34d399', background: '#064e3b' },
  Due: { foreground: '#fde047', background: '#713f12' },
  InGrace: { foreground: '#fdba74', background: '#7c2d12' },
  Alerted: { foreground: '#fecaca', background: '#991b1b' },
  Paused: { foreground: '#bfdbfe', background: '#1e3a8a' },
};

export const cardTones = {
  neutral: { backgroundColor: colors.card, borderColor: colors.border },
  warning: { backgroundColor: '#3b2a0c', borderColor: '#a16207' },
  danger: { backgroundColor: '#3f1518', borderColor: '#b91c1c' },
};

export const spacing = { tiny: 4, small: 8, medium: 12, large: 16, huge: 24 };

export const sizes = {
  radius: 12,
  pillRadius: 999,
  icon: 24,
  touchTarget: 48,
  control: 56,
  maxContentWidth: 560,
  maxDialogWidth: 358,
};

export const typography = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  label: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 18, lineHeight: 26 },
  caption: { fontSize: 16, lineHeight: 22 },
};

// The largest text size at which the layouts are tested. iOS goes up to 3.57.
export const MAX_TEXT_SCALE = 2;

export const doubleTap = {
  intervalMs: 500,
  slowIntervalMs: 1500,
  distance: 24,
};

export const pressedStyle = { opacity: 0.7 };

export const footerStyle = {
  borderTopColor: colors.border,
  borderTopWidth: 1,
  gap: spacing.small,
  paddingHorizontal: spacing.large,
  paddingVertical: spacing.medium,
};

/** Two cells of equal width per row. A cell that needs more gets its own row. */
export const twoColumnStyles = {
  row: {
    columnGap: '2%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.small,
  },
  cell: { flexGrow: 1, maxWidth: '100%', minWidth: '48.9%' },
};

export const controlStyle = {
  backgroundColor: colors.background,
  borderColor: colors.controlBorder,
  borderRadius: sizes.radius,
  borderWidth: 1,
  minHeight: sizes.control,
};
