import { useEffect, useState } from 'react'
import { Keyboard } from 'react-native'

/** How much an on-screen keyboard covers, as a phone does not resize an edge-to-edge page. 0 in a browser. */
export const useKeyboardHeight = (): number => {
  const [height, setHeight] = useState(0)
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => setHeight(endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ]
    return () => listeners.forEach(listener => listener.remove())
  }, [])
  return height
}
