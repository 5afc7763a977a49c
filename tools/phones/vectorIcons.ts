import { ANDROID_RES, MARK_PATH } from './paths'
import { type Attributes, attributesOf, readXml } from './xml'

const LAYER_SIZE = 108
const MARK_SIZE = 64
/** Keeps the mark inside the 66 dp circle that every launcher's mask leaves visible. */
const MARK_SCALE = 0.75
const OUTLINE = { fill: 'none', stroke: '#fff', 'stroke-width': '4.5', 'stroke-linejoin': 'round' }

const ANDROID_NAMES = {
  d: 'pathData',
  fill: 'fillColor',
  stroke: 'strokeColor',
  'stroke-width': 'strokeWidth',
  'stroke-linecap': 'strokeLineCap',
  'stroke-linejoin': 'strokeLineJoin',
}

const pathElement = (svgPath: Attributes): string => {
  const attributes = Object.entries(ANDROID_NAMES).flatMap(([svgName, androidName]) => {
    const value = svgPath[svgName] ?? 'none'
    return value === 'none' ? [] : [`\n          android:${androidName}="${value}"`]
  })
  return `        <path${attributes.join('')} />`
}

const layerOf = (svgPaths: Attributes[]): string => {
  const margin = (LAYER_SIZE - MARK_SIZE * MARK_SCALE) / 2
  return `<?xml version="1.0" encoding="utf-8"?>
<!-- Written from ${MARK_PATH} by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="${LAYER_SIZE}dp"
  android:height="${LAYER_SIZE}dp"
  android:viewportWidth="${LAYER_SIZE}"
  android:viewportHeight="${LAYER_SIZE}">
    <group
      android:scaleX="${MARK_SCALE}"
      android:scaleY="${MARK_SCALE}"
      android:translateX="${margin}"
      android:translateY="${margin}">
${svgPaths.map(pathElement).join('\n')}
    </group>
</vector>
`
}

/** The layers of Android's adaptive icon, as file contents by path. The mark must be made of plain paths. */
export const vectorIcons = (): Record<string, string> => {
  const svgPaths = attributesOf(readXml(MARK_PATH), 'path')
  return {
    [`${ANDROID_RES}/drawable/ic_launcher_foreground.xml`]: layerOf(svgPaths),
    // A themed icon has one colour, in which a filled bubble would hide the tone marks.
    [`${ANDROID_RES}/drawable/ic_launcher_monochrome.xml`]: layerOf(svgPaths.map(path => ({ ...path, ...OUTLINE }))),
  }
}
