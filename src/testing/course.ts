import packJson from '../../assets/content/pack.json'
import type { Pack, Phrase } from '../models/course'
import { indexCourse } from '../models/courseIndex'
import type { Shuffle } from '../models/shuffle'

export const pack: Pack = packJson
export const course = indexCourse(pack)
export const { phrases } = pack

export const phraseWith = (text: string): Phrase => {
  const phrase = phrases.find(({ hanzi }) => hanzi === text) ?? phrases.find(({ hanzi }) => hanzi.includes(text))
  if (!phrase) {
    throw new Error(`No phrase holds ${text}`)
  }
  return phrase
}

export const seededRandom = (seed: number): (() => number) => {
  let state = seed
  return () => {
    state = (state * 48_271) % 2_147_483_647
    return state / 2_147_483_647
  }
}

export const seededShuffle = (seed: number): Shuffle => {
  const random = seededRandom(seed)
  return items =>
    items
      .map(item => ({ item, place: random() }))
      .sort((a, b) => a.place - b.place)
      .map(({ item }) => item)
}
