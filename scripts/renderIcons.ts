// Renders the iOS images from assets/logo.svg. Android's icons are vector drawables.
import { readFileSync } from 'node:fs'

import { chromium } from '@playwright/test'

const ASSET_CATALOG = 'ios/LetterCalendar/Images.xcassets'

// The App Store rejects an icon with an alpha channel, and iOS rounds its corners itself.
const IMAGES = [
  { path: 'AppIcon.appiconset/AppIcon.png', size: 1024, isRounded: false },
  { path: 'LaunchLogo.imageset/LaunchLogo@2x.png', size: 192, isRounded: true },
  { path: 'LaunchLogo.imageset/LaunchLogo@3x.png', size: 288, isRounded: true },
]

const renderIcons = async () => {
  const logo = readFileSync('assets/logo.svg', 'utf8')
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH })
  const page = await browser.newPage()
  for (const { path, size, isRounded } of IMAGES) {
    const style = `svg { position: fixed; inset: 0; border-radius: ${isRounded ? 24 : 0}% }`
    await page.setViewportSize({ width: size, height: size })
    await page.setContent(`<style>${style}</style>${logo}`)
    await page.screenshot({ path: `${ASSET_CATALOG}/${path}`, omitBackground: isRounded })
  }
  await browser.close()
}

renderIcons()
