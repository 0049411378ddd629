import { CupSwatches } from './CupSwatches'

const SWATCHES = [
  { field: 'clarity', value: 'clear' },
  { field: 'clarity', value: 'slightly_hazy' },
  { field: 'hue', value: 'amber' },
]

export function LookIllustration() {
  return <CupSwatches swatches={SWATCHES} cupSize={84} />
}
