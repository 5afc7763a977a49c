import type { ReactElement } from 'react'

import type { CourseScreenProps } from '../../@types/routes'
import Band from '../../components/Band'
import Button from '../../components/Button'
import NotFound from '../../components/NotFound'
import Page from '../../components/Page'
import { fill, labels } from '../../constants/wording'
import { useScreenfulFirst } from '../../hooks/useScreenfulFirst'
import { findLevel } from '../../models/courseIndex'
import { useAppSelector } from '../../store/hooks'
import UnitRow from './components/UnitRow'

const LevelScreen = ({ navigation, route: { params } }: CourseScreenProps<'Level'>): ReactElement => {
  const found = useAppSelector(state => findLevel(state.course, params.level))
  const units = useScreenfulFirst(found?.units)
  if (!found) {
    return <NotFound />
  }
  const { level, phrases } = found
  return (
    <Page
      header={
        <Band
          title={fill(labels.common.level, { level })}
          subtitle={fill(labels.common.phrases, { count: phrases.length })}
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
      {units.map(unit => (
        <UnitRow key={unit.unit} unit={unit} onPress={() => navigation.navigate('Unit', { level, unit: unit.unit })} />
      ))}
    </Page>
  )
}

export default LevelScreen
