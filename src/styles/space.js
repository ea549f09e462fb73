export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }

export const sizes = {
  touch: 48,
  row: 64,
  header: 68,
  icon: 24,
  smallIcon: 20,
  inlineIcon: 14,
  dot: 8,
  line: 1,
  radius: 3,
  pill: 999,
  column: 430,
  tallScreen: 700
}
