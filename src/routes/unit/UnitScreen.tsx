import { useFocusEffect } from '@react-navigation/native'
import { type ReactElement, useCallback } from 'react'

import type { CourseScreenProps } from '../../@types/routes'
import Button from '../../components/controls/Button'
import ButtonRow from '../../components/controls/ButtonRow'
import Header from '../../components/page/Header'
import Page from '../../components/page/Page'
import { labels } from '../../constants/wording'
import NotFound from '../../features/course/NotFound'
import { placeName } from '../../features/course/names'
import { useScreenfulFirst } from '../../hooks/useScreenfulFirst'
import { findUnit, unitKey } from '../../models/courseIndex'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { unitOpened } from '../../store/settings'
import PhraseRow from './components/PhraseRow'

const UnitScreen = ({ navigation, route: { params } }: CourseScreenProps<'Unit'>): ReactElement => {
  const unit = useAppSelector(state => findUnit(state.course, params))
  const phrases = useScreenfulFirst(unit?.phrases)
  const dispatch = useAppDispatch()
  useFocusEffect(
    useCallback(() => {
      if (unit) {
        dispatch(unitOpened(unit))
      }
    }, [dispatch, unit]),
  )
  if (!unit) {
    return <NotFound />
  }

  const start = (activity: 'Flashcards' | 'FillIn' | 'Quiz'): void =>
    navigation.navigate(activity, { level: unit.level, unit: unit.unit })
  return (
    <Page
      scrollKey={unitKey(unit)}
      header={<Header title={unit.title} subtitle={placeName(unit)} onBack={navigation.goBack} />}
      footer={
        <>
          <Button label={labels.unit.flashcards} onPress={() => start('Flashcards')} />
          <ButtonRow>
            <Button look='outline' label={labels.unit.fillIn} onPress={() => start('FillIn')} />
            <Button look='outline' label={labels.unit.quiz} onPress={() => start('Quiz')} />
          </ButtonRow>
        </>
      }
    >
      {phrases.map(phrase => (
        <PhraseRow key={phrase.id} phrase={phrase} onPress={() => navigation.navigate('Phrase', { id: phrase.id })} />
      ))}
    </Page>
  )
}

export default UnitScreen
