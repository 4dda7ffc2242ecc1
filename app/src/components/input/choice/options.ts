import type { ReactNode } from 'react';
import type { IconName } from '../../display/Icon';

export type OptionValue = string | number | null;

export interface Option<Value extends OptionValue = string> {
  value: Value;
  label: string;
  /** Shown by `SegmentedControl` and `ChipGroup`. */
  icon?: IconName;
  /** Shown by `SegmentedControl`. */
  count?: number;
  /** Shown by `RadioGroup` and `Select`. */
  description?: string;
  /** The heading under which `Select` lists the option. */
  section?: string;
  /** Further text that a searchable `Select` matches. */
  keywords?: readonly string[];
  /** Shown at the right edge by `RadioGroup` and `Select`. */
  trailing?: ReactNode;
  /** Applies to `RadioGroup` and `Select`. */
  disabled?: boolean;
}

/** The props of every single-choice control. */
export interface ChoiceProps<Value extends OptionValue> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  /** A value that no option has selects nothing. */
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}
