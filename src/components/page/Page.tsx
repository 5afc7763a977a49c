import { type ReactElement, type ReactNode, useRef } from 'react'
import { ScrollView, type ScrollViewProps, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import styled from 'styled-components/native'

import { color } from '../../constants/theme'
import type { ColorRole } from '../../constants/theme/colors'
import { RADIUS, SIZE, SPACE } from '../../constants/theme/spacings'
import { useIsSideways } from '../../hooks/useIsSideways'
import { useScrollReset } from '../../hooks/useScrollReset'
import { sideFooterWidth, useIsAboveTabBar } from './frame'
import { Column, KEYBOARD_SCROLL } from './layout'

export const PAGE_SCROLL: ScrollViewProps = {
  contentContainerStyle: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZE.column,
    alignSelf: 'center',
    padding: SPACE.md,
    gap: SPACE.xs,
  },
  ...KEYBOARD_SCROLL,
}

const Ground = styled.View`
  flex: 1;
  background-color: ${color('page')};
`

// Navy on every screen, as the status bar's icons are always light.
const UnderStatusBar = styled.View`
  background-color: ${color('band')};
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
  flex-shrink: 1;
  gap: ${SPACE.xs}px;
  padding: ${SPACE.sm}px ${SPACE.md}px;
`

const BESIDE = { borderTopRightRadius: 0, borderTopWidth: 0 } as const

const FULL_HEIGHT = { flexGrow: 1 }

type PageProps = {
  header?: ReactNode
  /** Stays under the thumb while the page scrolls: below it, or beside it on a phone that is held sideways. */
  footer?: ReactNode
  footerTint?: ColorRole
  /** Beside the page, the footer is just one button wide. */
  slimFooter?: boolean
  /** The children do their own scrolling. */
  ownScroll?: boolean
  /** The page goes back to its top when this changes. */
  scrollKey?: string | number
  /** Keeps the end of the page in view. */
  showsEnd?: boolean
  children: ReactNode
}

const Page = (props: PageProps): ReactElement => {
  const { header, footer, footerTint, slimFooter, ownScroll, scrollKey, showsEnd, children } = props
  const insets = useSafeAreaInsets()
  const { width } = useWindowDimensions()
  const isSideways = useIsSideways()
  const scroller = useRef<ScrollView>(null)
  const onScroll = useScrollReset(scrollKey, () => scroller.current?.scrollTo({ y: 0, animated: false }))
  const bottom = { paddingBottom: useIsAboveTabBar() ? 0 : insets.bottom }
  const showEnd = (): void => {
    if (showsEnd) {
      scroller.current?.scrollToEnd({ animated: false })
    }
  }
  const follows = showsEnd !== undefined && { onLayout: showEnd, onContentSizeChange: showEnd }

  return (
    <Ground>
      <UnderStatusBar style={{ height: insets.top }} />
      {header}
      <Body $sideways={isSideways} style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
        <Content style={(isSideways || !footer) && bottom}>
          {ownScroll ? (
            children
          ) : (
            <ScrollView ref={scroller} onScroll={onScroll} {...PAGE_SCROLL} {...follows}>
              {children}
            </ScrollView>
          )}
        </Content>
        {Boolean(footer) && (
          <Foot
            $tint={footerTint}
            style={[
              bottom,
              isSideways && BESIDE,
              isSideways && { width: sideFooterWidth(slimFooter ? 'slim' : 'wide', width) },
            ]}
          >
            <Actions style={isSideways && slimFooter && FULL_HEIGHT}>{footer}</Actions>
          </Foot>
        )}
      </Body>
    </Ground>
  )
}

export default Page
