import type { ReactElement } from 'react'

import { Note } from '../../../components/page/layout'
import { Caption } from '../../../components/text/Latin'
import { labels } from '../../../constants/wording'
import { hasKeyboard } from '../../../services/keyboard'
import { useAppSelector } from '../../../store/hooks'
import { selectStudiedCount } from '../../../store/schedule'
import { selectIsNewToCards } from '../../../store/today'

const CARDS_WITH_HINT = 3

export const useHasFirstHint = (): boolean =>
  useAppSelector(state => selectIsNewToCards(state) || selectStudiedCount(state) < CARDS_WITH_HINT)

/** Says how a deck works, until the learner has answered a few cards. */
const FirstHint = ({ isTaught }: { isTaught?: boolean }): ReactElement | false =>
  useHasFirstHint() && (
    <Note>
      <Caption $color='text'>{isTaught ? labels.deck.teachHint : labels.deck.hint}</Caption>
      {hasKeyboard() && !isTaught && <Caption>{labels.deck.keys}</Caption>}
    </Note>
  )

export default FirstHint
