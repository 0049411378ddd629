export const ABOUT_SCENES = []
