import manifest from '../../assets/web/manifest.json'
import { iconAt } from '../phones/rasterIcons'

const WEB_ASSETS = 'assets/web'
const APPLE_ICON_SIZE = 180
/** A launcher may cut away all but a circle of four fifths of the side. */
const MASKABLE_MARGIN = 0.2

/** The icons that the manifest and index.html name, as contents by path. */
export const webIcons = async (): Promise<Record<string, Buffer>> => {
  const files: Record<string, Buffer> = { [`${WEB_ASSETS}/apple-touch-icon.png`]: await iconAt(APPLE_ICON_SIZE) }
  for (const { src, sizes, purpose } of manifest.icons) {
    const margin = purpose === 'maskable' ? MASKABLE_MARGIN : undefined
    files[`${WEB_ASSETS}/${src}`] = await iconAt(parseInt(sizes, 10), margin)
  }
  return files
}
