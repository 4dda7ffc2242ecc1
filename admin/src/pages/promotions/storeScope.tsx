import { formatCount, storeSchema } from '@coilside/domain';
import type { PromotionEdit } from '@coilside/domain/admin';
import { Field, Label, Listbox, ListboxButton, ListboxOption, ListboxOptions } from '@headlessui/react';
import clsx from 'clsx';
import { without } from 'es-toolkit';
import { Check, ChevronDown } from 'lucide-react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { CONTROL_CLASSES } from '../../components/form/controls';
import { useApiList } from '../../lib/queries';

const ALL_STORES = { id: 'all', name: 'All stores' };
const MAX_NAMED_STORE_COUNT = 2;

export function StoreScopeText({ storeIds }: { storeIds: string[] }): string {
  const stores = useApiList('/stores', storeSchema).data ?? [];
  if (storeIds.length === 0) return ALL_STORES.name;
  const names = stores.filter(({ id }) => storeIds.includes(id)).map(({ name }) => name);
  return names.length > 0 && names.length <= MAX_NAMED_STORE_COUNT
    ? names.join(', ')
    : formatCount(storeIds.length, 'store');
}

export function StoreScopeField(): ReactElement {
  const stores = useApiList('/stores', storeSchema).data ?? [];
  const { field } = useController<PromotionEdit, 'storeIds'>({ name: 'storeIds' });
  return (
    <Field className="flex min-w-0 flex-col gap-1.5">
      <Label className="text-sm font-bold text-heading">Stores</Label>
      <Listbox
        multiple
        value={field.value.length > 0 ? field.value : [ALL_STORES.id]}
        onChange={(ids) => field.onChange(ids.at(-1) === ALL_STORES.id ? [] : without(ids, ALL_STORES.id))}
      >
        <ListboxButton className={clsx(CONTROL_CLASSES, 'flex items-center justify-between gap-1')}>
          <span className="truncate">
            <StoreScopeText storeIds={field.value} />
          </span>
          <ChevronDown size={18} className="shrink-0" />
        </ListboxButton>
        <ListboxOptions
          modal={false}
          anchor={{ to: 'bottom start', gap: 4, padding: 16 }}
          className="z-30 min-w-56 rounded-xl border-[1.5px] bg-surface p-1 shadow-xl outline-none"
        >
          {[ALL_STORES, ...stores].map(({ id, name }) => (
            <ListboxOption
              key={id}
              value={id}
              className="group flex min-h-10 cursor-pointer items-center gap-2 rounded-lg px-3 data-focus:bg-inset"
            >
              <Check size={18} className="invisible group-data-selected:visible" />
              {name}
            </ListboxOption>
          ))}
        </ListboxOptions>
      </Listbox>
    </Field>
  );
}
