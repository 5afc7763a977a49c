import type { ReactElement } from 'react'

import { Panel, Row } from '../../../components/page/layout'
import { Caption, Lead } from '../../../components/text/Latin'
import { formatLabel, labels } from '../../../constants/wording'
import { describeTime } from '../../../features/course/dates'
import BoxDot from '../../../features/phrase/BoxDot'
import PhraseText from '../../../features/phrase/PhraseText'
import PlayButton from '../../../features/phrase/PlayButton'
import { usePhraseSound } from '../../../features/phrase/usePhraseSound'
import { MASTERED_BOX, type PhraseProgress } from '../../../models/boxes'
import type { Phrase } from '../../../models/course'
import { useAppSelector } from '../../../store/hooks'
import { selectRecord } from '../../../store/selectors'

const describeStanding = (record: PhraseProgress | undefined, now: number): string => {
  if (!record?.dueAt) {
    return labels.common.notStudied
  }
  const { box, dueAt } = record
  const due =
    Date.parse(dueAt) <= now ? labels.phrase.dueNow : formatLabel(labels.phrase.due, { when: describeTime(dueAt, now) })
  return `${formatLabel(box >= MASTERED_BOX ? labels.phrase.mastered : labels.common.box, { box })} · ${due}`
}

const PhraseOverview = ({ phrase }: { phrase: Phrase }): ReactElement => {
  const play = usePhraseSound(phrase)
  const record = useAppSelector(state => selectRecord(state, phrase.id))
  const standing = useAppSelector(state => describeStanding(record, state.clock))
  return (
    <Panel $gap='sm' $centered>
      <PhraseText phrase={phrase} />
      <Lead $color='highlight' $centered>
        {phrase.pinyin}
      </Lead>
      <Lead $centered>{phrase.english}</Lead>
      <PlayButton onPress={play} />
      <Row $gap='xs'>
        <BoxDot box={record?.box ?? 0} />
        <Caption>{standing}</Caption>
      </Row>
    </Panel>
  )
}

export default PhraseOverview
