import { MAX_QUERY_LENGTH } from '@coilside/domain';
import { type AccountSummary, accountSummarySchema } from '@coilside/domain/admin';
import { Combobox, ComboboxInput, ComboboxOption, ComboboxOptions } from '@headlessui/react';
import clsx from 'clsx';
import { ChevronDown } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { CONTROL_CLASSES } from '../../components/form/controls';
import { SEARCH_DELAY_MS } from '../../components/SearchInput';
import { useApiList } from '../../lib/queries';

interface AccountPickerProps {
  /** Null stands for list prices. */
  account: AccountSummary | null;
  onChange(account: AccountSummary | null): void;
}

export function AccountPicker({ account, onChange }: AccountPickerProps): ReactElement {
  const [text, setText] = useState('');
  const [q] = useDebounce(text.trim(), SEARCH_DELAY_MS);
  const accounts = useApiList('/admin/accounts', accountSummarySchema, { q }).data ?? [];
  return (
    <Combobox immediate value={account} onChange={onChange} onClose={() => setText('')}>
      <div className="relative flex w-40 items-center">
        <ComboboxInput<AccountSummary | null>
          aria-label="Preview as account"
          placeholder="As account…"
          autoComplete="off"
          maxLength={MAX_QUERY_LENGTH}
          className={clsx(CONTROL_CLASSES, 'truncate pr-8')}
          displayValue={(selectedAccount) => selectedAccount?.name ?? ''}
          onChange={({ target }) => setText(target.value)}
        />
        <ChevronDown size={18} className="pointer-events-none absolute right-2.5" />
      </div>
      <ComboboxOptions
        modal={false}
        anchor={{ to: 'bottom end', gap: 4, padding: 16 }}
        className="z-30 w-72 rounded-xl border-[1.5px] bg-surface p-1 shadow-xl [--anchor-max-height:20rem]"
      >
        {(text && accounts.length > 0 ? accounts : [null, ...accounts]).map((option) => (
          <ComboboxOption
            key={option?.id ?? ''}
            value={option}
            className="cursor-pointer rounded-lg px-3 py-2 data-focus:bg-inset"
          >
            <p className="font-bold text-heading">{option?.name ?? 'List price'}</p>
            {option && (
              <p className="text-sm text-secondary">
                {option.accountNo} · {option.discountPercent}% off list
              </p>
            )}
          </ComboboxOption>
        ))}
      </ComboboxOptions>
    </Combobox>
  );
}
