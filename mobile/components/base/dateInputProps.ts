/** Days are YYYY-MM-DD. */
export interface DateInputProps {
  label: string;
  /** Empty until a day is chosen. The iOS calendar has no empty state, and selects `maxDay` instead. */
  day: string;
  minDay: string;
  maxDay: string;
  isInvalid: boolean;
  onChange: (day: string) => void;
}
