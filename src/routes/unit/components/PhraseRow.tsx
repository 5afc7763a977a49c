import type { ReactElement } from 'react'

import ListRow from '../../../components/controls/ListRow'
import { Stretch } from '../../../components/page/layout'
import BoxDot from '../../../features/phrase/BoxDot'
import PhraseLines from '../../../features/phrase/PhraseLines'
import type { Phrase } from '../../../models/course'
import { useAppSelector } from '../../../store/hooks'
import { selectRecord } from '../../../store/selectors'

const PhraseRow = ({ phrase, onPress }: { phrase: Phrase; onPress: () => void }): ReactElement => {
  const box = useAppSelector(state => selectRecord(state, phrase.id)?.box ?? 0)
  return (
    <ListRow onPress={onPress}>
      <Stretch $gap='none'>
        <PhraseLines phrase={phrase} />
      </Stretch>
      <BoxDot box={box} />
    </ListRow>
  )
}

export default PhraseRow
