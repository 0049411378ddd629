import { View } from 'react-native'
import Svg, { Circle, G } from 'react-native-svg'
import { CUP_COLORS } from '../../style/tokens'

const RING_OPACITY_BY_CLARITY = { clear: 1, slightly_hazy: 0.38, cloudy: 0.06 }
const RING_OPACITY_BY_HUE = { colorless: 1, pale_yellow: 0.9, yellow: 0.75, amber: 0.5, other: 0.75 }

/** The tasting cup from above. The liquid takes the `hue`, and a hazy `clarity` hides the rings. */
export function TastingCup({ size, hue, clarity }) {
  const liquidHue = hue ?? 'colorless'
  const isWhiteHaze = liquidHue === 'colorless' && clarity === 'cloudy'
  const liquidColor = isWhiteHaze ? CUP_COLORS.haze : CUP_COLORS.liquidByHue[liquidHue]
  const ringOpacity = RING_OPACITY_BY_CLARITY[clarity ?? 'clear'] * RING_OPACITY_BY_HUE[liquidHue]

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox='-50 -50 100 100'>
        <Circle r={49} fill={CUP_COLORS.porcelain} stroke={CUP_COLORS.rim} strokeWidth={1.5} />
        <Circle r={42.5} fill={liquidColor} stroke={CUP_COLORS.rim} strokeOpacity={0.5} />
        <G fill='none' stroke={CUP_COLORS.ring} opacity={ringOpacity}>
          <Circle r={26.5} strokeWidth={8} />
          <Circle r={10.5} strokeWidth={7} />
        </G>
      </Svg>
    </View>
  )
}
