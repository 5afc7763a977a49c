import uniq from 'lodash/uniq'
import type { ReactElement } from 'react'

import type { LookupScreenProps } from '../../@types/routes'
import { Body } from '../../components/text/Latin'
import { labels } from '../../constants/wording'
import NotFound from '../../features/course/NotFound'
import Headword from '../../features/phrase/Headword'
import { fromNumbered } from '../../models/pinyin'
import { useAppSelector } from '../../store/hooks'
import { selectCourse } from '../../store/selectors'
import UsesPage from './components/UsesPage'
import { sensesOf, usesOf } from './rules/wordUses'

const WordScreen = ({ route: { params } }: LookupScreenProps<'Word'>): ReactElement => {
  const course = useAppSelector(selectCourse)
  const senses = sensesOf(course, params.id)
  return senses[0] ? (
    <UsesPage title={labels.word.title} uses={usesOf(course, senses)}>
      <Headword size='medium' hanzi={senses[0].simplified} pinyin={fromNumbered(senses[0].pinyinNumbered)} />
      <Body>{uniq(senses.flatMap(entry => entry.glosses)).join('; ')}</Body>
    </UsesPage>
  ) : (
    <NotFound />
  )
}

export default WordScreen
