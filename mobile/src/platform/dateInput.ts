export interface DateInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, or empty while nothing is picked. */
  value: string;
  onChange: (value: string) => void;
  /** The first and last day that can be picked. */
  min?: string;
  max?: string;
}
