import type { TextStyle, ViewStyle } from 'react-native'

export const spacing = { xs: 4, sm: 8, gap: 12, md: 16, lg: 24, xl: 32 } as const

export const radius = { small: 8, card: 12, sheet: 20 } as const

export const MIN_TOUCH_SIZE = 44
export const MIN_ROW_HEIGHT = 46

/** Aligns the parts of a card's row with those of other rows. Each row adds its vertical padding. */
export const rowLayout = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.gap,
  paddingHorizontal: spacing.md,
} as const satisfies ViewStyle

/** Keeps rows readable on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 640

export const DISABLED_OPACITY = 0.45

/** A large title grows less than other text, so that its words still fit on a line. */
export const MAX_TITLE_FONT_SCALE = 1.6

export const typography = {
  largeTitle: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.4 },
  title: { fontSize: 20, lineHeight: 25, fontWeight: '600' },
  bodyStrong: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 22, fontWeight: '400' },
  subheadStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  subhead: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
} satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof typography
