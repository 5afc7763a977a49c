export const FONTS_FOLDER = 'assets/bundled/fonts'
export const LICENCES_FOLDER = 'assets/licences'

export type Family = {
  /** The npm package that holds the font files and their licence. */
  source: string
  licenceFile: string
  /** Paths in the package, by PostScript name. */
  faces: Record<string, string>
}

export const LATIN: Family = {
  source: '@expo-google-fonts/source-sans-3',
  licenceFile: 'SourceSans3-OFL.txt',
  faces: {
    'SourceSans3-Regular': '400Regular/SourceSans3_400Regular.ttf',
    'SourceSans3-SemiBold': '600SemiBold/SourceSans3_600SemiBold.ttf',
  },
}

export const CHINESE: Family = {
  source: '@expo-google-fonts/noto-sans-sc',
  licenceFile: 'NotoSansSC-OFL.txt',
  faces: {
    'NotoSansSC-Regular': '400Regular/NotoSansSC_400Regular.ttf',
    'NotoSansSC-Medium': '500Medium/NotoSansSC_500Medium.ttf',
  },
}

export const FACE_NAMES = [LATIN, CHINESE].flatMap(family => Object.keys(family.faces))

/** Android finds a font by its file name and iOS by its PostScript name, so the two are equal. */
export const fontPathOf = (postScriptName: string): string => `${FONTS_FOLDER}/${postScriptName}.ttf`
