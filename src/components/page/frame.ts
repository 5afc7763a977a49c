import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { use } from 'react'
import { Platform, useWindowDimensions } from 'react-native'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'

import { SIZE, SPACE } from '../../constants/theme/spacings'
import { useIsSideways } from '../../hooks/useIsSideways'

export type Room = { width: number; height: number }

type Footer = 'none' | 'slim' | 'wide'

const WIDE_FOOTER_SHARE = 0.4
const ONE_BUTTON_FOOTER = SIZE.button + 2 * SPACE.sm + 1

// Up to Android 14 the window's size leaves out the system bars, which the insets would take off again.
const useScreenSize: () => Room = Platform.OS === 'android' ? useSafeAreaFrame : useWindowDimensions

export const barHeight = (isSideways: boolean): number => (isSideways ? SIZE.target : SIZE.bar)

export const tabBarHeight = (isSideways: boolean): number => (isSideways ? SIZE.leastTarget : SIZE.bar + SPACE.xxs)

export const useIsAboveTabBar = (): boolean => use(BottomTabBarHeightContext) !== undefined

/** How wide a footer is when it stands beside the page. */
export const sideFooterWidth = (footer: Footer, windowWidth: number): number =>
  ({ none: 0, slim: SIZE.sideColumn, wide: windowWidth * WIDE_FOOTER_SHARE })[footer]

const usePageWidth = (footer: Footer): number => {
  const { width } = useScreenSize()
  const { left, right } = useSafeAreaInsets()
  return Math.min(SIZE.column, width - left - right - (useIsSideways() ? sideFooterWidth(footer, width) : 0))
}

/** The width inside a panel on a page. */
export const usePanelWidth = (footer: Footer): number => usePageWidth(footer) - 4 * SPACE.md - 2

/** What a page with a top bar and a one-button footer leaves for its content. Worked out, as measuring costs a frame. */
export const usePageRoom = (): Room => {
  const { height } = useScreenSize()
  const { top, bottom } = useSafeAreaInsets()
  const isSideways = useIsSideways()
  const bars = barHeight(isSideways) + SPACE.xxs + (useIsAboveTabBar() ? tabBarHeight(isSideways) : 0)
  return { width: usePageWidth('slim'), height: height - top - bottom - bars - (isSideways ? 0 : ONE_BUTTON_FOOTER) }
}
