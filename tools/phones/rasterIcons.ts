import sharp from 'sharp'

import { ANDROID_RES, IOS_CATALOG, MARK_PATH } from './paths'

const NAVY = '#0f1c47'
const IOS_ICON_SIZE = 1024
const IOS_LAUNCH_MARK_POINTS = 120
const IOS_SCALES = [2, 3]
/** Android 7 has no adaptive icons. */
const ANDROID_ICON_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 }
/** The share of an icon's side that is left clear on each side of the mark. */
const MARGIN = 0.16

const markAt = (size: number): Promise<Buffer> => sharp(MARK_PATH).resize(size, size).png().toBuffer()

/** The App Store refuses an icon with an alpha channel. */
export const iconAt = async (size: number, margin = MARGIN): Promise<Buffer> => {
  const mark = await markAt(size - 2 * Math.round(size * margin))
  return sharp({ create: { width: size, height: size, channels: 3, background: NAVY } })
    .composite([{ input: mark }])
    .removeAlpha()
    .png()
    .toBuffer()
}

/** The PNG files of both projects, as contents by path. */
export const rasterIcons = async (): Promise<Record<string, Buffer>> => {
  const files = { [`${IOS_CATALOG}/AppIcon.appiconset/AppIcon.png`]: await iconAt(IOS_ICON_SIZE) }
  for (const scale of IOS_SCALES) {
    files[`${IOS_CATALOG}/LaunchMark.imageset/LaunchMark@${scale}x.png`] = await markAt(IOS_LAUNCH_MARK_POINTS * scale)
  }
  for (const [density, size] of Object.entries(ANDROID_ICON_SIZES)) {
    files[`${ANDROID_RES}/mipmap-${density}/ic_launcher.png`] = await iconAt(size)
  }
  return files
}
