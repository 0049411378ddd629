export const COMPARE_SCENES = []
