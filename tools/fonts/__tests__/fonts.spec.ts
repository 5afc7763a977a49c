import { type Font, openSync } from 'fontkit'
import { readFileSync, readdirSync } from 'node:fs'

import { CHINESE, FACE_NAMES, FONTS_FOLDER, LATIN, LICENCES_FOLDER, fontPathOf } from '../faces'
import { PACK_PATH, readSigns } from '../signs'

const openFace = (name: string): Font => openSync(fontPathOf(name)) as Font

const missingFrom = (name: string, signs: Iterable<string>): string[] => {
  const font = openFace(name)
  return [...signs].filter(sign => !font.hasGlyphForCodePoint(sign.codePointAt(0) ?? 0))
}

describe('the bundled fonts', () => {
  it('are the only files in their folder', () => {
    expect(readdirSync(FONTS_FOLDER).sort()).toEqual(FACE_NAMES.map(name => `${name}.ttf`).sort())
  })

  it.each(FACE_NAMES)('%s has its file name as its PostScript name', name => {
    expect(openFace(name).postscriptName).toBe(name)
  })

  it.each([LATIN, CHINESE])('ship with $licenceFile', ({ licenceFile }) => {
    expect(readFileSync(`${LICENCES_FOLDER}/${licenceFile}`, 'utf8')).toContain('SIL OPEN FONT LICENSE Version 1.1')
  })

  describe.each(Object.keys(CHINESE.faces))('%s', name => {
    it('has every Chinese sign of the course and the labels (npm run fonts adds new ones)', () => {
      expect(missingFrom(name, readSigns(PACK_PATH).chinese)).toEqual([])
    })

    it('has the signs that a Japanese font draws differently, and no variants of them', () => {
      expect(missingFrom(name, '直骨今画门')).toEqual([])
      expect(openFace(name).availableFeatures).not.toContain('locl')
    })

    it('is under 1 MB', () => {
      expect(readFileSync(fontPathOf(name)).byteLength).toBeLessThan(1_000_000)
    })
  })

  describe.each(Object.entries(LATIN.faces))('%s', (name, original) => {
    it('has every other sign of the course and the labels', () => {
      expect(missingFrom(name, readSigns(PACK_PATH).latin)).toEqual([])
    })

    it('has every tone mark', () => {
      expect(missingFrom(name, 'āáǎàēéěèīíǐìōóǒòūúǔùǖǘǚǜü')).toEqual([])
    })

    it('is unmodified', () => {
      const bundled = readFileSync(fontPathOf(name))
      expect(bundled.equals(readFileSync(`node_modules/${LATIN.source}/${original}`))).toBe(true)
    })
  })
})
