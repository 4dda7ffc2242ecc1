import { MAX_QUERY_LENGTH } from '@coilside/domain';
import { Search } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useLocation, useNavigationType } from 'react-router';
import { useDebouncedCallback } from 'use-debounce';
import { useUrlParam } from '../lib/useUrlParam';
import { Input } from './form/controls';

export const SEARCH_DELAY_MS = 200;

/** Edits the URL parameter `q`, which it sets once typing pauses. `label` is also the placeholder. */
export function SearchInput({ label }: { label: string }): ReactElement {
  const [q, setQ] = useUrlParam('q');
  const reportText = useDebouncedCallback(setQ, SEARCH_DELAY_MS);
  const { key: locationKey } = useLocation();
  const [draft, setDraft] = useState({ text: q, locationKey });
  // Typing replaces the history entry. A link or Back opens another one, with a `q` of its own.
  if (useNavigationType() !== 'REPLACE' && draft.locationKey !== locationKey)
    setDraft({ text: q, locationKey });
  return (
    <Input
      type="search"
      icon={Search}
      aria-label={label}
      placeholder={label}
      maxLength={MAX_QUERY_LENGTH}
      className="w-72"
      value={draft.text}
      onChange={({ target }) => {
        setDraft({ text: target.value, locationKey });
        reportText(target.value.trim());
      }}
    />
  );
}
