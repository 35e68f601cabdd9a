export type ReportColour =
  | 'ink'
  | 'paper'
  | 'blue'
  | 'orange'
  | 'green'
  | 'yellow'
  | 'lime'
  | 'purple'
  | 'muted'
  | 'tint'
  | 'line';

export interface ReportFigure {
  label: string;
  cents: number;
}

export interface ReportRow extends ReportFigure {
  rank?: number;
  note?: string;
}

export interface ReportTable {
  title: string;
  colour: ReportColour;
  rows: ReportRow[];
  /** Shown when there are no rows. Without it, an empty table is omitted. */
  emptyText?: string;
  /** Adds a row with the sum of `rows`. */
  totalLabel?: string;
  /** Draws a bar for each row, relative to the largest. */
  hasBars?: boolean;
}

/** Everything that the season report says, already translated. */
export interface ReportContent {
  language: string;
  documentTitle: string;
  title: string;
  teamName: string;
  period: string;
  headline: ReportFigure;
  tiles: (ReportFigure & { colour: ReportColour })[];
  /** The tables of one section stand side by side. */
  sections: ReportTable[][];
  footer: string;
  formatAmount: (cents: number) => string;
  formatPageNumber: (page: number, pageCount: number) => string;
}

export type TextConverter = (text: string) => string;
