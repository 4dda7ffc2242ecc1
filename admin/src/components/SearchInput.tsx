import { MAX_QUERY_LENGTH } from '@coilside/domain';
import { Search } from 'lucide-react';
import type { ReactElement } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { Input } from './form/controls';

export const SEARCH_DELAY_MS = 200;

interface SearchInputProps {
  /** The accessible name and the placeholder. */
  label: string;
  defaultValue?: string;
  /** Receives the trimmed text once typing pauses. */
  onSearch(text: string): void;
}

export function SearchInput({ label, defaultValue, onSearch }: SearchInputProps): ReactElement {
  const reportText = useDebouncedCallback(onSearch, SEARCH_DELAY_MS);
  return (
    <Input
      type="search"
      icon={Search}
      aria-label={label}
      placeholder={label}
      maxLength={MAX_QUERY_LENGTH}
      className="w-72"
      defaultValue={defaultValue}
      onChange={(event) => reportText(event.target.value.trim())}
    />
  );
}
