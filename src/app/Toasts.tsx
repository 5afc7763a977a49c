import { type ReactElement, useEffect } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import styled from 'styled-components/native'

import Entrance from '../components/page/Entrance'
import { Strong } from '../components/text/Latin'
import { color } from '../constants/theme'
import { RADIUS, SPACE } from '../constants/theme/spacings'
import { labels } from '../constants/wording'
import { useAnnouncement } from '../hooks/useAnnouncement'
import { useAppDispatch, useAppSelector } from '../store/hooks'
import { toastHidden } from '../store/toast'

const SHOWN_MS = 4000

const Strip = styled.View`
  position: absolute;
  left: 0;
  right: 0;
  align-items: center;
  padding: ${SPACE.xs}px;
  pointer-events: none;
`

const Pill = styled.View`
  padding: ${SPACE.xs}px ${SPACE.md}px;
  border: 1px solid ${color('card')};
  border-radius: ${RADIUS.sheet}px;
  background-color: ${color('text')};
`

/** Over the header and deaf to touch, so that a toast hides no phrase and blocks no button. */
const Toasts = (): ReactElement | null => {
  const toast = useAppSelector(state => state.toast)
  const dispatch = useAppDispatch()
  const { top } = useSafeAreaInsets()
  useAnnouncement(toast ? labels.toasts[toast] : undefined)
  useEffect(() => {
    const timer = toast ? setTimeout(() => dispatch(toastHidden()), SHOWN_MS) : undefined
    return () => clearTimeout(timer)
  }, [dispatch, toast])

  return (
    toast && (
      <Strip key={toast} style={{ top }}>
        <Entrance pops>
          <Pill>
            <Strong role='alert' $color='card'>
              {labels.toasts[toast]}
            </Strong>
          </Pill>
        </Entrance>
      </Strip>
    )
  )
}

export default Toasts
