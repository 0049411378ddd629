import * as z from 'zod'
import { LANGUAGES } from '../i18n/createI18n'

export const SORT_ORDERS = ['lastReviewed', 'name', 'created']
export const APPEARANCE_OPTIONS = ['system', 'light', 'dark']
export const LANGUAGE_OPTIONS = ['system', ...LANGUAGES]

/** A missing or invalid preference takes its default and leaves the others intact. */
export const preferencesSchema = z.object({
  isAgeConfirmed: z.boolean().catch(false),
  appearance: z.enum(APPEARANCE_OPTIONS).catch('system'),
  language: z.enum(LANGUAGE_OPTIONS).catch('system'),
  sortOrder: z.enum(SORT_ORDERS).catch('lastReviewed'),
  lastExportedAt: z.iso.datetime().nullable().catch(null),
})
