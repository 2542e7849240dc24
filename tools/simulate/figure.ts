/** One line of the simulation report. */
export interface Figure {
  label: string;
  value: string;
  target: string;
  isMet: boolean;
}
