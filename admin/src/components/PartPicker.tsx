import {
  MAX_QUERY_LENGTH,
  type ProductKind,
  type SearchResult,
  searchResponseSchema,
} from '@coilside/domain';
import { Combobox, ComboboxInput, ComboboxOption, ComboboxOptions } from '@headlessui/react';
import { Search } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { describeError } from '../lib/describeError';
import { useApiQuery } from '../lib/queries';
import { Input } from './form/controls';
import { SEARCH_DELAY_MS } from './SearchInput';

interface PartPickerProps {
  /** The accessible name and the placeholder, such as "Add a part". */
  label: string;
  /** Offers only products of this kind. */
  kind?: ProductKind;
  className?: string;
  onSelect(product: SearchResult): void;
}

const RESULT_LIMIT = 25;

/** Searches the catalog as the app does. It empties itself after each pick. */
export function PartPicker({ label, kind, className, onSelect }: PartPickerProps): ReactElement {
  const [text, setText] = useState('');
  const [q] = useDebounce(text.trim(), SEARCH_DELAY_MS);
  const search = useApiQuery(
    '/search',
    searchResponseSchema,
    { q, limit: RESULT_LIMIT },
    { enabled: q !== '' },
  );
  // The results of earlier text are hidden, or Enter would pick one of them.
  const isCurrent = q === text.trim() && !search.isPending && !search.isPlaceholderData;
  const products =
    (isCurrent && search.data?.items.filter((product) => !kind || product.kind === kind)) || [];
  const emptyText = search.error ? describeError(search.error) : 'Nothing in the catalog matches.';
  return (
    <Combobox<SearchResult | null>
      value={null}
      onChange={(product) => product && onSelect(product)}
      onClose={() => setText('')}
    >
      <ComboboxInput
        as={Input}
        icon={Search}
        aria-label={label}
        placeholder={label}
        autoComplete="off"
        maxLength={MAX_QUERY_LENGTH}
        className={className}
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
      {text.trim() && (
        <ComboboxOptions
          modal={false}
          anchor={{ to: 'bottom start', gap: 4, padding: 16 }}
          className="z-30 w-(--input-width) min-w-80 rounded-xl border-[1.5px] bg-surface p-1 shadow-xl [--anchor-max-height:20rem]"
        >
          {products.map((product) => (
            <ComboboxOption
              key={product.id}
              value={product}
              className="cursor-pointer rounded-lg px-3 py-2 data-focus:bg-inset"
            >
              <p className="font-bold text-heading">{product.partNo}</p>
              <p className="text-sm text-secondary">
                {product.discontinued && 'Discontinued · '}
                {product.description}
              </p>
            </ComboboxOption>
          ))}
          {products.length === 0 && (
            <ComboboxOption disabled value={null} className="px-3 py-2 text-secondary">
              {isCurrent ? emptyText : 'Searching…'}
            </ComboboxOption>
          )}
        </ComboboxOptions>
      )}
    </Combobox>
  );
}
