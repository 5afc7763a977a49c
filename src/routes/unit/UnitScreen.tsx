import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { type ReactElement, useCallback } from 'react'

import type { CourseScreenProps } from '../../@types/routes'
import Button from '../../components/controls/Button'
import ButtonRow from '../../components/controls/ButtonRow'
import Header from '../../components/page/Header'
import Page from '../../components/page/Page'
import { labels } from '../../constants/wording'
import WithUnit from '../../features/course/WithUnit'
import { placeName } from '../../features/course/names'
import PhraseList from '../../features/phrase/PhraseList'
import type { CourseUnit } from '../../models/courseIndex'
import { unstudiedIn } from '../../models/newPhrases'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { unitOpened } from '../../store/settings'

const UnitPage = ({ unit }: { unit: CourseUnit }): ReactElement => {
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const hasNewPhrases = useAppSelector(state => unstudiedIn(unit, state.progress).length > 0)
  useFocusEffect(
    useCallback(() => {
      dispatch(unitOpened(unit))
    }, [dispatch, unit]),
  )

  const start = (activity: 'Flashcards' | 'Learn' | 'FillIn' | 'Quiz'): void =>
    navigation.navigate(activity, { level: unit.level, unit: unit.unit })
  return (
    <Page
      ownScroll
      header={<Header title={unit.title} subtitle={placeName(unit)} onBack={navigation.goBack} />}
      footer={
        <>
          <Button label={labels.unit.flashcards} onPress={() => start('Flashcards')} />
          <ButtonRow fitted>
            {hasNewPhrases && <Button look='outline' label={labels.unit.learn} onPress={() => start('Learn')} />}
            <Button look='outline' label={labels.unit.fillIn} onPress={() => start('FillIn')} />
            <Button look='outline' label={labels.unit.quiz} onPress={() => start('Quiz')} />
          </ButtonRow>
        </>
      }
    >
      <PhraseList entries={unit.phrases.map(phrase => ({ phrase }))} initialNumToRender={unit.phrases.length} />
    </Page>
  )
}

const UnitScreen = ({ route }: CourseScreenProps<'Unit'>): ReactElement => (
  <WithUnit place={route.params}>{unit => <UnitPage unit={unit} />}</WithUnit>
)

export default UnitScreen
