import { StackActions, useNavigation } from '@react-navigation/native'

import type { DictEntry, Pattern, Phrase } from '../../models/course'
import { wordIdOf } from '../../models/words'

type CourseNavigation = {
  /** Closes whatever is open above the tabs. */
  openHome: () => void
  openPhrase: (phrase: Phrase) => void
  openWord: (entry: DictEntry) => void
  openPattern: (pattern: Pattern) => void
}

/** Ways into the course that work from any screen. A page opens on the nearest stack, so Back retraces the steps. */
export const useCourseNavigation = (): CourseNavigation => {
  const navigation = useNavigation()
  const open = (page: 'Phrase' | 'Word' | 'Pattern', id: string): void =>
    navigation.dispatch(StackActions.push(page, { id }))

  return {
    openHome: () =>
      navigation.navigate('Tabs', { screen: 'Course', params: { screen: 'Home', pop: true } }, { pop: true }),
    openPhrase: ({ id }) => open('Phrase', id),
    openWord: entry => open('Word', wordIdOf(entry)),
    openPattern: ({ id }) => open('Pattern', id),
  }
}
