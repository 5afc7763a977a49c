import type { ReactElement } from 'react'

import { Body, Pinyin } from '../../../components/text/Latin'
import type { ColorRole } from '../../../constants/theme/colors'
import PhraseText from '../../../features/phrase/PhraseText'
import type { Phrase } from '../../../models/course'
import { OPTION_FIELD, type QuestionType } from '../../../models/quiz'

type OptionTextProps = { phrase: Phrase; type: QuestionType; color?: ColorRole; small?: boolean }

const OptionText = ({ phrase, type, color, small }: OptionTextProps): ReactElement => {
  const Text = type === 'pinyin' && !small ? Pinyin : Body
  const unmarked = type === 'pinyin' ? 'highlight' : 'text'
  return type === 'audio' ? (
    <PhraseText phrase={phrase} color={color} />
  ) : (
    <Text $color={color ?? unmarked}>{phrase[OPTION_FIELD[type]]}</Text>
  )
}

export default OptionText
