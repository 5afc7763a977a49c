import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { type ReactElement, type ReactNode, use, useLayoutEffect, useRef } from 'react'
import { Platform, ScrollView, type ScrollViewProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import styled from 'styled-components/native'

import { color } from '../../constants/theme'
import type { ColorRole } from '../../constants/theme/colors'
import { RADIUS, SIZE, SPACE } from '../../constants/theme/spacings'
import { useIsSideways } from '../../hooks/useIsSideways'
import { Column } from './layout'

export const PAGE_SCROLL: ScrollViewProps = {
  contentContainerStyle: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZE.column,
    alignSelf: 'center',
    padding: SPACE.md,
    gap: SPACE.xs,
  },
  // A page with nothing to press must still scroll from the keyboard.
  tabIndex: Platform.OS === 'web' ? 0 : undefined,
}

const Ground = styled.View`
  flex: 1;
  background-color: ${color('page')};
`

const Body = styled.View<{ $sideways: boolean }>`
  flex: 1;
  flex-direction: ${({ $sideways }) => ($sideways ? 'row' : 'column')};
`

const Content = styled.View`
  flex: 1;
  overflow: hidden;
`

const Foot = styled.View<{ $tint?: ColorRole }>`
  justify-content: flex-end;
  background-color: ${({ theme, $tint = 'page' }) => theme.colors[$tint]};
  border-top-left-radius: ${({ $tint }) => ($tint ? RADIUS.sheet : 0)}px;
  border-top-right-radius: ${({ $tint }) => ($tint ? RADIUS.sheet : 0)}px;
  border-top-width: ${({ $tint }) => ($tint ? 0 : 1)}px;
  border-color: ${color('border')};
`

const Actions = styled(Column)`
  gap: ${SPACE.xs}px;
  padding: ${SPACE.sm}px ${SPACE.md}px;
`

const BESIDE = { width: '36%', borderTopRightRadius: 0, borderTopWidth: 0 } as const

type PageProps = {
  header?: ReactNode
  /** Stays under the thumb while the page scrolls: below it, or beside it on a phone that is held sideways. */
  footer?: ReactNode
  footerTint?: ColorRole
  /** The children are a list that scrolls itself. */
  isList?: boolean
  /** The page goes back to its top when this changes. */
  scrollKey?: string | number
  children: ReactNode
}

const Page = ({ header, footer, footerTint, isList, scrollKey, children }: PageProps): ReactElement => {
  const insets = useSafeAreaInsets()
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined
  const isSideways = useIsSideways()
  const scroller = useRef<ScrollView>(null)
  const shownKey = useRef(scrollKey)
  useLayoutEffect(() => {
    if (shownKey.current !== scrollKey) {
      shownKey.current = scrollKey
      scroller.current?.scrollTo({ y: 0, animated: false })
    }
  }, [scrollKey])

  const bottom = { paddingBottom: isAboveTabBar ? 0 : insets.bottom }
  return (
    <Ground>
      {header}
      <Body
        $sideways={isSideways}
        style={{ paddingTop: header ? 0 : insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <Content style={(isSideways || !footer) && bottom}>
          {isList ? (
            children
          ) : (
            <ScrollView ref={scroller} {...PAGE_SCROLL}>
              {children}
            </ScrollView>
          )}
        </Content>
        {Boolean(footer) && (
          <Foot $tint={footerTint} style={[bottom, isSideways && BESIDE]}>
            <Actions>{footer}</Actions>
          </Foot>
        )}
      </Body>
    </Ground>
  )
}

export default Page
