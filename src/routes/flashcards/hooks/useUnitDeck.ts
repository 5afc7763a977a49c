import shuffle from 'lodash/shuffle'
import { useState } from 'react'

import { formatLabel, labels } from '../../../constants/wording'
import type { StudyDeckProps } from '../../../features/deck/StudyDeck'
import { practiceOffer } from '../../../features/deck/practiceOffer'
import { startStudy } from '../../../features/deck/rules/study'
import { useStudy } from '../../../features/deck/useStudy'
import type { CourseUnit } from '../../../models/courseIndex'
import { useAppStore } from '../../../store/hooks'
import { selectCards } from '../../../store/selectors'
import { dealUnit } from '../rules/dealUnit'

/** A unit's deck. Where some of it was answered today, its first card says so and offers the other way. */
export const useUnitDeck = (unit: CourseUnit): Pick<StudyDeckProps, 'study' | 'act' | 'note'> => {
  const store = useAppStore()
  const [{ open, answered }] = useState(() => {
    const state = store.getState()
    return dealUnit(selectCards(state, unit.phrases), state.clock, shuffle)
  })
  const [study, act] = useStudy(() => startStudy('graded', open.length > 0 ? open : answered))
  const { queue, turns } = study.deck

  if (turns.length === 0 && queue.length < unit.phrases.length) {
    const text = formatLabel(labels.deck.leftOut, { count: answered.length })
    const offer = formatLabel(labels.deck.dealAll, { count: unit.phrases.length })
    const onAccept = (): void => {
      act({ type: 'deal', study: startStudy('graded', [...open, ...answered]) })
    }
    return { study, act, note: { text, offer, onAccept } }
  }
  return { study, act, note: open.length === 0 ? practiceOffer(study, act) : undefined }
}
