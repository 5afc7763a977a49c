import type { ReactElement } from 'react'

import type { CourseScreenProps } from '../../@types/routes'
import Button from '../../components/controls/Button'
import Header from '../../components/page/Header'
import Page from '../../components/page/Page'
import { formatLabel, labels } from '../../constants/wording'
import NotFound from '../../features/course/NotFound'
import { findLevel } from '../../models/courseIndex'
import { useAppSelector } from '../../store/hooks'
import { selectNextUnitIn } from '../../store/today'
import UnitList from './components/UnitList'

const LevelScreen = ({ navigation, route: { params } }: CourseScreenProps<'Level'>): ReactElement => {
  const found = useAppSelector(state => findLevel(state.course, params.level))
  const next = useAppSelector(state => selectNextUnitIn(state, params.level))
  if (!found) {
    return <NotFound />
  }
  const { level, units, phrases } = found
  return (
    <Page
      ownScroll
      header={
        <Header
          title={formatLabel(labels.common.level, { level })}
          subtitle={formatLabel(labels.common.phrases, { count: phrases.length })}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          look='outline'
          label={labels.level.quiz}
          detail={labels.level.quizSize}
          onPress={() => navigation.navigate('Quiz', { level })}
        />
      }
    >
      <UnitList units={units} next={next} onOpen={({ unit }) => navigation.navigate('Unit', { level, unit })} />
    </Page>
  )
}

export default LevelScreen
