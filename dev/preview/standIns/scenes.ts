// What the simulated camera sees. Dates are counted from today, so the events are always upcoming.
import { addDays, format, nextSaturday, nextThursday } from 'date-fns'

export const SCENE_WIDTH = 1650
export const SCENE_HEIGHT = 2200

const SHEET_WIDTH = 920
const SHEET_HEIGHT = 1300
const SHEET_MARGIN = 80
const SHEET_ROTATION_RADIANS = -0.02
const FONT_FAMILY = '"Inter Variable"'

interface TextLine {
  text: string
  baseline: number
  size: number
  weight?: number
  color?: string
}

interface Sheet {
  paperColor: string
  inkColor: string
  alignment: 'left' | 'center'
  lines: TextLine[]
}

const formatDate = (date: Date) => format(date, 'EEEE d MMMM yyyy')

const createFlyer = (today: Date): Sheet => ({
  paperColor: '#16406B',
  inkColor: '#FFFFFF',
  alignment: 'center',
  lines: [
    { text: 'FRIENDS OF RIVERSIDE PARK', baseline: 160, size: 38, weight: 600 },
    { text: 'LANTERN', baseline: 440, size: 164, weight: 800 },
    { text: 'PARADE', baseline: 620, size: 164, weight: 800 },
    {
      text: formatDate(nextSaturday(addDays(today, 14))),
      baseline: 810,
      size: 54,
      weight: 700,
      color: '#FFE08A',
    },
    { text: '5:30pm - 7:30pm', baseline: 895, size: 54, weight: 700, color: '#FFE08A' },
    { text: 'Riverside Community Hall', baseline: 1030, size: 54, weight: 600 },
    { text: 'Music, stalls and hot chocolate', baseline: 1170, size: 40 },
  ],
})

const createLetter = (heading: string, paragraph: string[]): Sheet => ({
  paperColor: '#FBFAF6',
  inkColor: '#1C1C1E',
  alignment: 'left',
  lines: [
    { text: 'Oakfield Primary School', baseline: 150, size: 40, weight: 600, color: '#16406B' },
    { text: 'Dear parents and carers,', baseline: 320, size: 34 },
    { text: heading, baseline: 430, size: 46, weight: 700 },
    ...paragraph.map((text, index) => ({ text, baseline: 520 + index * 54, size: 34 })),
    { text: 'Yours sincerely,', baseline: 820, size: 34 },
    { text: 'The school office', baseline: 874, size: 34 },
  ],
})

const SHEETS = {
  flyer: createFlyer,
  letterWithoutTime: (today: Date) =>
    createLetter('Recorder Concert', [
      'Our recorder concert will take place on',
      `${formatDate(nextThursday(addDays(today, 21)))}`,
      'in the Main Hall. Families are welcome.',
    ]),
  letterWithoutDate: () =>
    createLetter('Lost Property', [
      'Our lost property box is full of coats.',
      'Please write your child’s name inside',
      'everything that they bring to school.',
    ]),
}

export type SceneName = keyof typeof SHEETS

const drawTable = (context: CanvasRenderingContext2D) => {
  const gradient = context.createLinearGradient(0, 0, SCENE_WIDTH, SCENE_HEIGHT)
  gradient.addColorStop(0, '#BC9A6E')
  gradient.addColorStop(1, '#96734A')
  context.fillStyle = gradient
  context.fillRect(0, 0, SCENE_WIDTH, SCENE_HEIGHT)
}

const drawSheet = (context: CanvasRenderingContext2D, sheet: Sheet) => {
  context.translate(SCENE_WIDTH / 2, SCENE_HEIGHT / 2)
  context.rotate(SHEET_ROTATION_RADIANS)
  context.translate(-SHEET_WIDTH / 2, -SHEET_HEIGHT / 2)

  context.shadowColor = '#00000055'
  context.shadowBlur = 40
  context.fillStyle = sheet.paperColor
  context.fillRect(0, 0, SHEET_WIDTH, SHEET_HEIGHT)
  context.shadowColor = 'transparent'

  context.textRendering = 'geometricPrecision'
  context.textAlign = sheet.alignment
  const x = sheet.alignment === 'center' ? SHEET_WIDTH / 2 : SHEET_MARGIN
  for (const { text, baseline, size, weight = 400, color = sheet.inkColor } of sheet.lines) {
    context.font = `${weight} ${size}px ${FONT_FAMILY}`
    context.fillStyle = color
    context.fillText(text, x, baseline)
  }
}

export const drawScene = async (canvas: HTMLCanvasElement, name: SceneName) => {
  await document.fonts.load(`16px ${FONT_FAMILY}`)
  const context = canvas.getContext('2d')!
  context.resetTransform()
  drawTable(context)
  drawSheet(context, SHEETS[name](new Date()))
}
