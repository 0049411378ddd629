import { View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { CUP_COLORS } from '../../style/tokens'

const HAZE_OPACITY_BY_CLARITY = { clear: 0, slightly_hazy: 0.6, cloudy: 0.94 }
const LIQUID_OPACITY_BY_HUE = { colorless: 0.05, pale_yellow: 0.3, yellow: 0.5, amber: 0.66, other: 0.45 }

/** The tasting cup from above. The liquid takes the `hue`, and a hazy `clarity` hides the rings. */
export function TastingCup({ size, hue, clarity }) {
  const liquidHue = hue ?? 'colorless'

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox='-50 -50 100 100'>
        <Circle r={49} fill={CUP_COLORS.porcelain} stroke={CUP_COLORS.rim} strokeWidth={1.5} />
        <Circle r={26.5} fill='none' stroke={CUP_COLORS.ring} strokeWidth={8} />
        <Circle r={10.5} fill='none' stroke={CUP_COLORS.ring} strokeWidth={7} />
        <Circle r={42.5} fill={CUP_COLORS.haze} fillOpacity={HAZE_OPACITY_BY_CLARITY[clarity ?? 'clear']} />
        <Circle
          r={42.5}
          fill={CUP_COLORS.liquidByHue[liquidHue]}
          fillOpacity={LIQUID_OPACITY_BY_HUE[liquidHue]}
          stroke={CUP_COLORS.rim}
          strokeOpacity={0.5}
        />
      </Svg>
    </View>
  )
}
