import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import subsetFont from 'subset-font'

import { CHINESE, FONTS_FOLDER, type Family, LATIN, LICENCES_FOLDER, fontPathOf } from './faces'

const LICENCE_NAME_ID = 13
const LICENCE_URL_NAME_ID = 14

const writeFamily = async (family: Family, prepare: (font: Buffer) => Buffer | Promise<Buffer>): Promise<void> => {
  const folder = `node_modules/${family.source}`
  copyFileSync(`${folder}/LICENSE_FONT`, `${LICENCES_FOLDER}/${family.licenceFile}`)
  for (const [name, file] of Object.entries(family.faces)) {
    writeFileSync(fontPathOf(name), await prepare(readFileSync(`${folder}/${file}`)))
  }
}

export const writeFonts = async (chineseSigns: string[]): Promise<void> => {
  mkdirSync(FONTS_FOLDER, { recursive: true })
  mkdirSync(LICENCES_FOLDER, { recursive: true })
  // "Source" is a Reserved Font Name under the OFL, which a subset could not keep.
  await writeFamily(LATIN, font => font)
  await writeFamily(CHINESE, font =>
    subsetFont(font, chineseSigns.join(''), {
      preserveNameIds: [LICENCE_NAME_ID, LICENCE_URL_NAME_ID],
      // Without layout features there are no regional or traditional variants for a phone's locale to pick.
      keepFeatures: [],
    }),
  )
}
