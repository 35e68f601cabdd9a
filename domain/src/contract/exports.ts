import * as z from 'zod';
import { DECIMAL_MARKS } from '../rules/imports';
import { day } from './fields';

/** The downloads below `/api/teams/:teamId/exports/`. */
export const EXPORT_FILES = [
  'season-report.pdf',
  'charges.csv',
  'payments.csv',
  'cash-book.csv',
] as const;
export type ExportFile = (typeof EXPORT_FILES)[number];

export const exportQuery = z.object({
  /** Any day of the season to export. Without it, the export covers all seasons. */
  season: day.optional(),
  /** A decimal comma also makes the semicolon the CSV delimiter. The default follows the language. */
  decimalMark: z.enum(DECIMAL_MARKS).optional(),
});
export type ExportQuery = z.infer<typeof exportQuery>;
