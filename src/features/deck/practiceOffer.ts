import { labels } from '../../constants/wording'
import type { DeckNoteProps } from './DeckNote'
import { type Study, startStudy } from './rules/study'
import type { ActOnStudy } from './useStudy'

/** For a graded deck whose phrases were all answered today: its first card offers practice instead, and `text` says why. */
export const practiceOffer = (
  { deck }: Study,
  act: ActOnStudy,
  text = labels.deck.allAnswered,
): DeckNoteProps | undefined => {
  const cards = deck.queue.map(step => step.card)
  const onAccept = (): void => {
    act({ type: 'deal', study: startStudy('practice', cards) })
  }
  return deck.kind === 'graded' && deck.turns.length === 0 ? { text, offer: labels.deck.practise, onAccept } : undefined
}
