import { readFileSync } from 'node:fs'
import * as v from 'valibot'

import type { Pack } from '../../../src/models/course'
import { wordIdOf } from '../../../src/models/words'
import { findCourse } from '../level'
import { PACK_PATH, buildPack, packText } from '../pack'
import { readPatterns } from '../patterns'
import { findApart } from '../tiles/apart'
import { distractorJudge } from '../tiles/distractors'
import { lexiconOf } from '../tiles/lexicon'

const text = readFileSync(PACK_PATH, 'utf8')
const pack = JSON.parse(text) as Pack
const matching = (pattern: RegExp) => v.pipe(v.string(), v.regex(pattern))
const han = matching(/^\p{Script=Han}+$/u)
const index = v.pipe(v.number(), v.integer(), v.minValue(0))
const some = <Item>(item: v.GenericSchema<Item>) => v.pipe(v.array(item), v.nonEmpty())

describe('the pack', () => {
  // Only `npm run course:build -- --check` has CC-CEDICT, and so can compare the tiles too.
  it('is what its sources build, tiles aside', () => {
    const phrases = pack.phrases.map(({ apart, ...phrase }) => ({ ...phrase, distractors: '' }))
    expect(text.split(/\r?\n/)).toEqual(packText(pack).split('\n'))
    expect(packText({ ...pack, phrases }).split('\n')).toEqual(packText(buildPack(findCourse('content'))).split('\n'))
  })

  it("has tiles that keep the game's rules, as far as the course's own words can tell", () => {
    const lexicon = lexiconOf(pack, [])
    const faulty = pack.phrases.filter(phrase => {
      const allows = distractorJudge(phrase, lexicon)
      const distractors = [...phrase.distractors]
      const isBarred = (open: number[]) => phrase.apart?.some(set => set.every(blank => open.includes(blank)))
      return !(
        distractors.every((character, place) => allows(character, distractors.slice(0, place))) &&
        findApart(phrase, lexicon).every(isBarred)
      )
    })
    expect(faulty).toEqual([])
  })

  it('has every field in its form', () => {
    const schema = v.strictObject({
      units: some(v.strictObject({ level: index, unit: index, title: matching(/^[A-Z].{2,30}$/) })),
      phrases: some(
        v.strictObject({
          id: matching(/^h[1-6]-\d{4}$/),
          level: index,
          unit: index,
          order: index,
          hanzi: matching(/^[\p{Script=Han}，。？！、：；]{2,}[。？！]$/u),
          pinyin: matching(/^[\p{Script=Latin} ,.?!:;'-]+[.?!]$/u),
          english: matching(/^[A-Z0-9"'][^\p{Script=Han}]*[.?!)"']$/u),
          segments: some(han),
          audioFile: matching(/^h[1-6]-\d{4}\.mp3$/),
          blankable: some(index),
          distractors: v.pipe(han, v.minLength(5)),
          apart: v.optional(some(v.pipe(v.array(index), v.minLength(2), v.maxLength(3)))),
          senses: v.array(v.nullable(index)),
          newWords: v.array(index),
          tight: v.optional(some(index)),
          breaks: v.optional(some(index)),
          patterns: v.optional(v.pipe(some(v.string()), v.maxLength(2))),
        }),
      ),
      patterns: v.array(
        v.strictObject({ id: v.string(), level: index, form: v.string(), name: v.string(), note: v.string() }),
      ),
      dictionary: some(
        v.strictObject({
          simplified: han,
          traditional: han,
          pinyinNumbered: matching(/^([A-Za-z:]+[1-5] ?)+$/),
          glosses: some(matching(/^(?!.*(CL:|variant of|slang))[^[\]|]+$/)),
        }),
      ),
    })
    expect(v.safeParse(schema, pack).issues?.map(issue => `${v.getDotPath(issue)}: ${issue.received}`)).toBeUndefined()
  })

  it('has fields that agree with each other', () => {
    const faulty = pack.phrases.filter(
      ({ id, hanzi, pinyin, segments, senses, blankable, audioFile }) =>
        audioFile !== `${id}.mp3` ||
        segments.join('') !== hanzi.replace(/\P{Script=Han}/gu, '') ||
        segments.length !== pinyin.split(' ').length ||
        segments.some(
          (segment, word) => senses[word] !== null && pack.dictionary[senses[word] ?? -1]?.simplified !== segment,
        ) ||
        blankable.some(blank => !/\p{Script=Han}/u.test(hanzi.charAt(blank))),
    )
    expect(faulty).toEqual([])
  })

  it('has each word new once, under a plain id', () => {
    const ids = pack.dictionary.map(wordIdOf)
    const taught = pack.phrases.flatMap(({ newWords, senses }) => newWords.map(word => ids[senses[word] ?? -1]))
    expect(taught.sort()).toEqual([...new Set(ids)].sort())
    expect(ids.filter(id => !/^\p{Script=Han}+(-[a-z]+[1-5])+$/u.test(id))).toEqual([])
  })

  // Progress is saved under these ids.
  it('keeps every released id, in 76 units', () => {
    const released = [150, 150, 240, 320, 320, 320].flatMap((size, level) =>
      Array.from({ length: size }, (_, order) => `h${level + 1}-${String(order + 1).padStart(4, '0')}`),
    )
    expect(pack.phrases.map(({ id }) => id)).toEqual(released)
    expect(pack.units).toHaveLength(76)
  })
})

describe('the patterns', () => {
  const patterns = [...readPatterns(findCourse('content').patternsPath).values()]
  // A Chinese sign is about as wide as two Latin ones.
  const widthOf = (form: string): number => form.replace(/[^ -~]/g, '..').length

  it('have a form that fits a line, a name of two to five words and a note that ends', () => {
    const faulty = patterns.filter(({ form, name, note }) => {
      const words = name.match(/[\w']+/g)?.length ?? 0
      return widthOf(form) > 36 || words < 2 || words > 5 || !/(\.|[?!]")$/.test(note)
    })
    expect(faulty).toEqual([])
  })

  it.each(['form', 'name'] as const)('each have a %s of their own', field => {
    const texts = patterns.map(pattern => pattern[field])
    expect(texts.filter((other, place) => texts.indexOf(other) !== place)).toEqual([])
  })
})
