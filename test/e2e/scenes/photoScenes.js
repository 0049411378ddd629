export const PHOTO_SCENES = []
