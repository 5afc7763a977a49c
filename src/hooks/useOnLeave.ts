import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'

/** Calls back when the screen goes out of view, as a dialog would otherwise stay over the next one. */
export const useOnLeave = (onLeave: () => void): void => {
  const navigation = useNavigation()
  useEffect(() => navigation.addListener('blur', onLeave), [navigation, onLeave])
}
