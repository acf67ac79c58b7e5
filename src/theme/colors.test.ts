import { type ColorName, darkColors, elevatedDarkColors, lightColors, toneColors } from './colors'

const MIN_CONTRAST_RATIO = 4.5

/** Relative luminance, as WCAG 2 defines it. */
const getLuminance = (hexColor: string) => {
  const getChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
  }
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5)
}

const getContrastRatio = (...hexColors: [string, string]) => {
  const luminances = hexColors.map(getLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

type ColorPair = { foreground: ColorName; background: ColorName }

const textColors = ['text', 'textSecondary', 'action', 'warning', 'danger'] as const
const colorPairs: ColorPair[] = [
  ...Object.values(toneColors),
  ...textColors.map(foreground => ({ foreground, background: 'background' as const })),
  ...textColors.map(foreground => ({ foreground, background: 'surface' as const })),
  { foreground: 'onAction', background: 'action' },
  { foreground: 'onBadge', background: 'badge' },
  { foreground: 'onInverse', background: 'inverseSurface' },
  { foreground: 'inverseAction', background: 'inverseSurface' },
]

test.each([
  ['light', lightColors],
  ['dark', darkColors],
  ['elevated dark', elevatedDarkColors],
])('text has enough contrast in the %s scheme', (_name, colors) => {
  const faintPairs = colorPairs.filter(
    ({ foreground, background }) =>
      getContrastRatio(colors[foreground], colors[background]) < MIN_CONTRAST_RATIO,
  )

  expect(faintPairs).toEqual([])
})
