import type { Phrase } from '../../../src/models/course'
import type { Utterance } from '../../../src/models/toneChange'
import { sha256Of } from '../files'
import { RECIPE } from '../recipe'
import { type Script, scriptOf } from '../speech/script'

export type PhraseToSay = Utterance & Pick<Phrase, 'id' | 'hanzi' | 'audioFile'>

export type Clip = {
  phrase: PhraseToSay
  script: Script
  /** Stands for the script and the recipe, and not for the id: a renumbered phrase keeps its key. */
  key: string
}

const KEY_LENGTH = 20

export const failureIn = ({ id, hanzi, pinyin }: PhraseToSay, error: unknown): string =>
  `${id} ${hanzi} (${pinyin}): ${error instanceof Error ? error.message : String(error)}`

/** Fails with a line for each phrase that the voice cannot say. */
export const clipsOf = (phrases: PhraseToSay[]): Clip[] => {
  const failures: string[] = []
  const clips = phrases.flatMap(phrase => {
    try {
      const script = scriptOf(phrase)
      return { phrase, script, key: sha256Of(JSON.stringify([RECIPE, script])).slice(0, KEY_LENGTH) }
    } catch (error) {
      failures.push(failureIn(phrase, error))
      return []
    }
  })
  if (failures.length > 0) {
    throw new Error(failures.join('\n'))
  }
  return clips
}
