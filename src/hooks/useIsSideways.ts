import { useWindowDimensions } from 'react-native'

const TALLEST_PHONE_SIDE = 500

/** A phone on its side, where height is too scarce for buttons under the page. */
export const useIsSideways = (): boolean => {
  const { width, height } = useWindowDimensions()
  return width > TALLEST_PHONE_SIDE && height < TALLEST_PHONE_SIDE
}
