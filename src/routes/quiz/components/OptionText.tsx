import type { ReactElement } from 'react'

import { Hanzi } from '../../../components/text/Hanzi'
import { Body, Pinyin } from '../../../components/text/Latin'
import type { ColorRole } from '../../../constants/theme/colors'
import type { Phrase } from '../../../models/course'
import { OPTION_FIELD, type QuestionType } from '../../../models/quiz'

const TEXTS = { meaning: Body, audio: Hanzi, pinyin: Pinyin }

const OptionText = ({
  phrase,
  type,
  color,
}: {
  phrase: Phrase
  type: QuestionType
  color?: ColorRole
}): ReactElement => {
  const Text = TEXTS[type]
  return <Text $color={color}>{phrase[OPTION_FIELD[type]]}</Text>
}

export default OptionText
