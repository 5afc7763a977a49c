import groupBy from 'lodash/groupBy'

import { withoutPunctuation } from '../../src/models/pinyin'
import { type CourseSource, type LevelSource, readLevel } from './level'
import { fieldsOf, readEach, readRows } from './sourceFile'
import * as kinds from './typing'

/** A word that is written one way here and another way elsewhere in the course. */
type Clash = { levels: number[]; message: string }

/** A word, or a run of words between two punctuation marks, where it stands. */
type Use = { level: number; place: string; segments: string[]; pinyin: string; reading: string }

/** `form` is how a row of lookalikes.txt names it. */
type Suspect = { form: string; use: Use; other: Use }

const PLURAL = '们'

const usesIn = (source: LevelSource): Use[] =>
  readLevel(source).lines.flatMap(({ place, words, pinyin }) => {
    const tokens = pinyin.split(' ')
    return words.flatMap(({ reading }, start) => {
      const clauseEnd = tokens.findIndex((token, index) => index >= start && token !== withoutPunctuation(token))
      return words.slice(start, clauseEnd + 1).map((_, more, rest) => ({
        level: source.level,
        place,
        segments: rest.slice(0, more + 1).map(({ segment }) => segment),
        pinyin: withoutPunctuation(tokens[start] ?? ''),
        reading,
      }))
    })
  })

const hanziOf = ({ segments }: Use): string => segments.join('')

const suspectsAmong = (uses: Use[]): Suspect[] => {
  const words = groupBy(
    uses.filter(({ segments }) => segments.length === 1),
    hanziOf,
  )
  const against = (form: string, use: Use, others: Use[] = []): Suspect[] => others.map(other => ({ form, use, other }))
  return uses.flatMap(use => {
    const hanzi = hanziOf(use)
    if (use.segments.length > 1) {
      return against(use.segments.join(' '), use, words[hanzi])
    }
    // A lone character with two readings is two words.
    const usual = hanzi.length > 1 ? words[hanzi]?.[0] : undefined
    return [
      ...against(`${hanzi} ${use.pinyin}`, use, usual && usual.pinyin !== use.pinyin ? [usual] : []),
      ...against(hanzi, use, use.reading.endsWith(' r5') ? words[hanzi.slice(0, -1)] : []),
    ]
  })
}

const readForms = (path: string): Set<string> =>
  new Set(
    readEach(readRows(path), ({ text }) => fieldsOf(text, { form: kinds.pinyin, reason: kinds.english })[0] ?? ''),
  )

/** Words that these levels split or spell in two ways, apart from the listed lookalikes. */
export const findClashes = ({ lookalikesPath }: CourseSource, levels: LevelSource[]): Clash[] => {
  const listed = readForms(lookalikesPath)
  const uses = levels.flatMap(usesIn)
  const suspects = suspectsAmong(uses).filter(({ form }) => !listed.has(form))
  const twoWays = Object.values(groupBy(suspects, ({ form, use }) => `${form} ${use.place}`)).map(group => {
    const [{ form, use, other }] = group as [Suspect]
    return {
      levels: [use.level, ...group.map(suspect => suspect.other.level)],
      message:
        `${use.place}: "${form}" is "${hanziOf(other)} ${other.pinyin}" in ${other.place}; ` +
        `write them alike, or if they are different words add "${form} | the reason" to ${lookalikesPath}`,
    }
  })
  const loosePlurals = uses
    .filter(use => hanziOf(use) === PLURAL)
    .map(({ level, place }) => ({ levels: [level], message: `${place}: join ${PLURAL} to its noun` }))
  return [...twoWays, ...loosePlurals]
}
