import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native'
import type { StackScreenProps } from '@react-navigation/stack'

import type { UnitRef } from '../models/course'

export type CourseRoutes = {
  Home: undefined
  Level: { level: number }
  Unit: UnitRef
  Phrase: { id: string }
}

export type TabRoutes = {
  Course: NavigatorScreenParams<CourseRoutes> | undefined
  Review: undefined
  Progress: undefined
  Settings: undefined
}

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  Flashcards: UnitRef
  FillIn: UnitRef
  Quiz: { level: number; unit?: number }
  Result: { attemptId: string }
  Mistakes: { attemptId: string }
  About: undefined
}

export type RootScreenProps<Name extends keyof RootRoutes> = StackScreenProps<RootRoutes, Name>

export type CourseScreenProps<Name extends keyof CourseRoutes> = CompositeScreenProps<
  StackScreenProps<CourseRoutes, Name>,
  StackScreenProps<RootRoutes>
>

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/consistent-type-definitions
    interface RootParamList extends RootRoutes {}
  }
}
