export const GUIDE_SCENES = []
