export const lightColors = {
  background: '#F2F2F6',
  surface: '#FFFFFF',
  fill: '#EEEFF1',
  text: '#1C1C1E',
  textSecondary: '#6C6C70',
  separator: '#E5E5EA',
  selectedSegment: '#FFFFFF',
  /** Chevrons and handles, which carry no meaning of their own. Too faint for text. */
  decoration: '#AEAEB2',
  /** `brand` and `brandSecondary` are for graphics only: text in them lacks contrast. */
  brand: '#00ADF5',
  brandSecondary: '#50CEBB',
  onBrand: '#FFFFFF',
  action: '#0074AD',
  onAction: '#FFFFFF',
  actionSurface: '#E1F5FE',
  success: '#0F766A',
  successSurface: '#E0F6F2',
  warning: '#8A5300',
  warningSurface: '#FFF3DC',
  danger: '#D70015',
  dangerSurface: '#FFF0F0',
  badge: '#D70015',
  onBadge: '#FFFFFF',
  /** Toasts and the offline banner, which are dark in both colour schemes. */
  inverseSurface: '#2C2C2E',
  onInverse: '#FFFFFF',
  inverseAction: '#3CC2FF',
  inverseWarning: '#FFC25C',
  pressed: 'rgba(0, 0, 0, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.32)',
}

export type Colors = typeof lightColors
export type ColorName = keyof Colors

export const darkColors: Colors = {
  ...lightColors,
  background: '#000000',
  surface: '#1C1C1E',
  fill: '#2C2C2E',
  text: '#FFFFFF',
  textSecondary: '#A1A1A6',
  separator: '#38383A',
  selectedSegment: '#636366',
  decoration: '#7C7C80',
  action: '#3CC2FF',
  onAction: '#002233',
  actionSurface: '#0B2F40',
  success: '#6FE0CE',
  successSurface: '#0F332E',
  warning: '#FFC25C',
  warningSurface: '#3A2A08',
  danger: '#FF6961',
  dangerSurface: '#3D1210',
  inverseSurface: '#3A3A3C',
  pressed: 'rgba(255, 255, 255, 0.12)',
  scrim: 'rgba(0, 0, 0, 0.6)',
}

/** A sheet sits above the screen, so its dark surfaces are one step lighter. */
export const elevatedDarkColors: Colors = {
  ...darkColors,
  background: '#1C1C1E',
  surface: '#2C2C2E',
  fill: '#3A3A3C',
  textSecondary: '#AEAEB2',
  separator: '#48484A',
}

/** Marks where each extracted field was found in the original. */
export const evidenceColors = { title: '#8E7CF0', time: '#00ADF5', location: '#50CEBB' }

/** The camera, and controls that lie on a picture, look the same in both colour schemes. */
export const mediaColors = {
  background: '#000000',
  foreground: '#FFFFFF',
  control: 'rgba(44, 44, 46, 0.8)',
  /** Sets a page apart from the blurred copy behind it. */
  shade: 'rgba(0, 0, 0, 0.14)',
}

/** The flyer that the Scan screen draws. */
export const illustrationColors = { paperTop: '#14365C', paperBottom: '#1F6091', accent: '#FFD66B' }

export type Tone = 'neutral' | 'action' | 'success' | 'warning' | 'danger'

/** The foreground and background that a chip, banner or tile of each tone uses. */
export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'fill' },
  action: { foreground: 'action', background: 'actionSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
}
