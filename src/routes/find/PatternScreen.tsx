import type { ReactElement } from 'react'

import type { LookupScreenProps } from '../../@types/routes'
import MixedText from '../../components/text/MixedText'
import { formatLabel, labels } from '../../constants/wording'
import NotFound from '../../features/course/NotFound'
import PatternText from '../../features/phrase/PatternText'
import { useAppSelector } from '../../store/hooks'
import { selectCourse } from '../../store/selectors'
import UsesPage from './components/UsesPage'

const PatternScreen = ({ route: { params } }: LookupScreenProps<'Pattern'>): ReactElement => {
  const { patternsById, phrasesById } = useAppSelector(selectCourse)
  const pattern = patternsById.get(params.id)
  if (!pattern) {
    return <NotFound />
  }
  const uses = [...phrasesById.values()].filter(({ patterns }) => patterns?.includes(pattern.id))
  return (
    <UsesPage
      title={labels.phrase.pattern}
      subtitle={formatLabel(labels.common.level, { level: pattern.level })}
      uses={uses.map(phrase => ({ phrase }))}
    >
      <PatternText pattern={pattern} />
      <MixedText text={pattern.note} />
    </UsesPage>
  )
}

export default PatternScreen
