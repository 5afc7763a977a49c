import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTheme } from 'styled-components/native'

import { Strong } from '../components/text/Latin'
import { SIZE } from '../constants/theme/spacings'
import { labels } from '../constants/wording'
import { useAnnouncement } from '../hooks/useAnnouncement'
import { useAppDispatch, useAppSelector } from '../store/hooks'
import { toastHidden } from '../store/toast'

const SHOWN_MS = 4000
const OVERLAY = [StyleSheet.absoluteFill, { pointerEvents: 'none' } as const]

/** Under the header and deaf to touch, so that a toast never blocks the buttons under the thumb. */
const Toasts = (): ReactElement | null => {
  const toast = useAppSelector(state => state.toast)
  const dispatch = useAppDispatch()
  const { colors } = useTheme()
  const { top } = useSafeAreaInsets()
  useAnnouncement(toast ? labels.toasts[toast] : undefined)
  if (!toast) {
    return null
  }
  return (
    <View style={OVERLAY}>
      <Snackbar
        key={toast}
        visible
        duration={SHOWN_MS}
        onDismiss={() => dispatch(toastHidden())}
        pointerEvents='none'
        wrapperStyle={{ top: top + SIZE.bar, alignItems: 'center' }}
        style={{ backgroundColor: colors.text, borderRadius: SIZE.target / 2 }}
      >
        <Strong role='alert' $color='card'>
          {labels.toasts[toast]}
        </Strong>
      </Snackbar>
    </View>
  )
}

export default Toasts
