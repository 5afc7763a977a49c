import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native'
import type { StackScreenProps } from '@react-navigation/stack'

import type { UnitRef } from '../models/course'

/** In both stacks, so that they open over a card as well as inside the Home tab. */
type LookupRoutes = {
  Phrase: { id: string }
  Word: { id: string }
  Pattern: { id: string }
}

export type CourseRoutes = LookupRoutes & {
  Home: undefined
  Level: { level: number }
  Unit: UnitRef
  Find: undefined
}

export type TabRoutes = {
  Course: NavigatorScreenParams<CourseRoutes> | undefined
  Review: undefined
  Progress: undefined
  Settings: undefined
}

export type RootRoutes = LookupRoutes & {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  Today: undefined
  Learn: UnitRef
  Flashcards: UnitRef
  Weak: undefined
  FillIn: UnitRef
  Quiz: { level: number; unit?: number }
  Result: { attemptId: string }
  Mistakes: { attemptId: string }
  About: undefined
  Tones: undefined
}

export type RootScreenProps<Name extends keyof RootRoutes> = StackScreenProps<RootRoutes, Name>

export type LookupScreenProps<Name extends keyof LookupRoutes> = StackScreenProps<LookupRoutes, Name>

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
