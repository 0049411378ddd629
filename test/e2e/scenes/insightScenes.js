export const INSIGHT_SCENES = []
