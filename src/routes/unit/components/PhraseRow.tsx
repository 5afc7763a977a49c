import type { ReactElement } from 'react'

import BoxDot from '../../../components/BoxDot'
import ListRow from '../../../components/ListRow'
import PhraseLines from '../../../components/PhraseLines'
import { Fill } from '../../../components/layout'
import type { Phrase } from '../../../models/course'
import { useAppSelector } from '../../../store/hooks'
import { selectRecord } from '../../../store/selectors'

const PhraseRow = ({ phrase, onPress }: { phrase: Phrase; onPress: () => void }): ReactElement => {
  const box = useAppSelector(state => selectRecord(state, phrase.id)?.box ?? 0)
  return (
    <ListRow onPress={onPress}>
      <Fill $gap='none'>
        <PhraseLines phrase={phrase} />
      </Fill>
      <BoxDot box={box} />
    </ListRow>
  )
}

export default PhraseRow
