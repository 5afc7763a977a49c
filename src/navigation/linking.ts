import type { LinkingOptions } from '@react-navigation/native'
import { Platform } from 'react-native'

import type { CourseRoutes, RootRoutes } from '../@types/routes'

const parse = { level: Number, unit: Number }

const course: NonNullable<LinkingOptions<CourseRoutes>['config']> = {
  initialRouteName: 'Home',
  screens: {
    Home: '',
    Level: { path: 'hsk/:level', parse },
    Unit: { path: 'hsk/:level/:unit', parse },
    Phrase: 'phrase/:id',
  },
}

/** Gives each screen an address, which the browser's Back button needs. The phone apps take no links. */
export const linking: LinkingOptions<RootRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Course: course, Review: 'review', Progress: 'progress', Settings: 'settings' } },
      Flashcards: { path: 'flashcards/:level/:unit', parse },
      FillIn: { path: 'fill-in/:level/:unit', parse },
      Quiz: { path: 'quiz/:level/:unit?', parse },
      Result: 'result/:attemptId',
      Mistakes: 'mistakes/:attemptId',
      About: 'about',
    },
  },
}
