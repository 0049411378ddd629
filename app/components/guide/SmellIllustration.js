import { useTheme } from 'react-native-paper'
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg'
import { CUP_COLORS } from '../../style/tokens'

const PETAL_ANGLES = [0, 72, 144, 216, 288]
const GRAIN_OFFSETS = [-12, -1, 10]

/** A cup from the side, with its scent rising toward an apple, a blossom and an ear of rice. */
export function SmellIllustration() {
  const { colors } = useTheme()
  const { aromaFamilies } = colors

  return (
    <Svg width='100%' height={150} viewBox='0 0 280 150'>
      <G fill={CUP_COLORS.porcelain} stroke={CUP_COLORS.rim}>
        <Path d='M122 136v8c0 6 36 6 36 0v-8z' />
        <Path d='M92 97c2 26 20 45 48 45s46-19 48-45z' />
        <Ellipse cx={140} cy={97} rx={48} ry={16} />
        <Ellipse cx={140} cy={99} rx={41} ry={12} fill={CUP_COLORS.liquidByHue.pale_yellow} />
      </G>
      <G fill='none' stroke={CUP_COLORS.ring} strokeWidth={3}>
        <Ellipse cx={140} cy={100} rx={25} ry={7.5} />
        <Ellipse cx={140} cy={100} rx={10} ry={2.5} />
      </G>
      <G fill='none' stroke={colors.textMuted} strokeWidth={2} strokeLinecap='round' strokeDasharray='0.1 6'>
        <Path d='M120 77c-4-20-22-4-38-20' />
        <Path d='M140 76c-9-10 9-18 0-30' />
        <Path d='M160 77c4-20 22-4 38-20' />
      </G>
      <G transform='translate(58 44)'>
        <Path d='M0-10c-10-6-19 1-18 12s9 20 18 16c9 4 17-5 18-16S10-16 0-10z' fill={colors.accent} />
        <Path d='M0-12c0-8 5-12 12-12 0 8-5 12-12 12z' fill={aromaFamilies['wood-herb']} />
      </G>
      <G transform='translate(140 22)' fill={aromaFamilies.floral}>
        {PETAL_ANGLES.map(angle => (
          <Ellipse key={angle} cy={-11} rx={6} ry={8.5} transform={`rotate(${angle})`} />
        ))}
        <Circle r={4} fill={colors.surface} />
      </G>
      <G transform='translate(222 42) rotate(25)' fill={aromaFamilies['rice-grain']}>
        <Path d='M-1-14h2v40h-2z' />
        <Ellipse cy={-21} rx={3.5} ry={7} />
        {GRAIN_OFFSETS.map(offset => (
          <G key={offset} transform={`translate(0 ${offset})`}>
            <Ellipse cx={-6} rx={3.5} ry={7} transform='rotate(-35 -6 0)' />
            <Ellipse cx={6} rx={3.5} ry={7} transform='rotate(35 6 0)' />
          </G>
        ))}
      </G>
    </Svg>
  )
}
