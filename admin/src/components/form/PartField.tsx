import type { ProductKind, SearchResult } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { PartPicker } from '../PartPicker';
import { FieldError } from './FieldError';

interface PartFieldProps {
  name: string;
  label: string;
  /** The member of the chosen product that becomes the form value. */
  valueKey: 'id' | 'partNo';
  kind?: ProductKind;
}

/** Chooses one product of the catalog. */
export function PartField({ name, label, valueKey, kind }: PartFieldProps): ReactElement {
  const { field } = useController({ name });
  const [product, setProduct] = useState<SearchResult>();
  return (
    <div className="flex flex-col gap-1.5">
      <PartPicker
        label={label}
        kind={kind}
        onSelect={(selectedProduct) => {
          setProduct(selectedProduct);
          field.onChange(selectedProduct[valueKey]);
        }}
      />
      {product && (
        <div role="status" className="rounded-xl border-[1.5px] border-selected px-3 py-2 wrap-anywhere">
          <p className="font-bold text-heading">{product.partNo}</p>
          <p className="text-sm text-secondary">{product.description}</p>
        </div>
      )}
      <FieldError name={name} />
    </div>
  );
}
