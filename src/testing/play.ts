import { screen } from '@testing-library/react-native'
import type { ReactTestInstance } from 'react-test-renderer'

import type { Phrase } from '../models/course'
import { phrases } from './course'
import { speaker } from './fakeSound'
import { tap, tapButton, textById, textOf } from './renderApp'

const find = (test: (phrase: Phrase) => boolean): Phrase => phrases.find(test) as Phrase

export const phraseOnCard = (): Phrase => {
  const hanzi = textById('card-hanzi')
  return find(phrase => phrase.hanzi === hanzi)
}

export const flip = (): Promise<void> => tap(screen.getByText('Show answer'))

/** Flips the card in view and grades it. */
export const grade = async (knew: boolean): Promise<Phrase> => {
  const phrase = phraseOnCard()
  await flip()
  await tap(screen.getByText(knew ? 'Knew it' : 'Again'))
  return phrase
}

/** Works out the question from what a learner sees and hears. */
export const phraseAsked = (): Phrase => {
  const prompt = screen.queryByTestId('prompt') && textById('prompt')
  return find(({ hanzi, english, audioFile }) =>
    prompt ? [hanzi, english].includes(prompt) : audioFile === speaker.playing,
  )
}

export const answerQuestion = async (right: boolean): Promise<Phrase> => {
  const phrase = phraseAsked()
  const texts = [phrase.hanzi, phrase.pinyin, phrase.english]
  await tap(screen.getAllByTestId('option').find(option => texts.includes(textOf(option)) === right))
  await tap(screen.getByText('Next'))
  return phrase
}

export const takeQuiz = async (rightCount: number, total = 10): Promise<Phrase[]> => {
  const asked: Phrase[] = []
  while (asked.length < total) {
    asked.push(await answerQuestion(asked.length < rightCount))
  }
  return asked
}

const cellsOf = (node: ReactTestInstance | string): string[] => {
  if (typeof node === 'string') {
    return [...node]
  }
  return node.props.testID === 'slot' ? ['_'] : node.children.flatMap(cellsOf)
}

const freeTiles = () => screen.getAllByTestId('tile').filter(tile => textOf(tile) !== '')

/** Fills the blanks, reading which characters are missing off the sentence, and presses Check. */
export const solvePuzzle = async (right: boolean): Promise<Phrase> => {
  const phrase = phraseAsked()
  const cells = cellsOf(screen.getByTestId('sentence'))
  for (const missing of [...phrase.hanzi].filter((_, index) => cells[index] === '_')) {
    await tap(freeTiles().find(tile => (textOf(tile) === missing) === right))
  }
  await tapButton('Check')
  return phrase
}
