/** Returns the FieldHeader props of the Sake Edit field `name`. */
export function getFieldHeader(t, name) {
  return {
    title: t(`sake.field.${name}.label`),
    titleVariant: 'bodyBold',
    hint: t(`sake.field.${name}.hint`),
    glossaryEntryId: `field.${name}`,
  }
}
