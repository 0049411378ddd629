import { useWindowDimensions } from 'react-native'
import { MAX_CONTROL_FONT_SCALE } from './tokens'

/** Returns whether the system text size is so large that text needs the full width, not a column beside other content. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale > MAX_CONTROL_FONT_SCALE
}
