export const PICKED_FILE_DIRECTORY = 'import'

/** Where expo-image-picker and expo-image-manipulator write their temporary files. */
export const TEMPORARY_IMAGE_DIRECTORIES = ['ImagePicker', 'ImageManipulator']
