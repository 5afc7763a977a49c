import { useEffect, useState } from 'react'
import { Keyboard, Platform } from 'react-native'

/** How much an on-screen keyboard covers on Android, which does not resize an edge-to-edge page. Elsewhere 0. */
export const useKeyboardHeight = (): number => {
  const [height, setHeight] = useState(0)
  useEffect(() => {
    const listeners =
      Platform.OS === 'android'
        ? [
            Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => setHeight(endCoordinates.height)),
            Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
          ]
        : []
    return () => listeners.forEach(listener => listener.remove())
  }, [])
  return height
}
