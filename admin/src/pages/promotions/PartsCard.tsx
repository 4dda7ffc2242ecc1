import { createListSchema, formatCount, formatPrice, idSchema } from '@coilside/domain';
import {
  MAX_PROMOTION_PRODUCT_COUNT,
  type PricePreview,
  type PromotionEdit,
  type PromotionOptions,
} from '@coilside/domain/admin';
import { chunk, union, upperFirst, without } from 'es-toolkit';
import { ChevronLeft, ChevronRight, Package, X } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { toast } from 'sonner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Select } from '../../components/form/controls';
import { FieldError } from '../../components/form/FieldError';
import { PartPicker } from '../../components/PartPicker';
import { QueryState } from '../../components/QueryState';
import { CellNote, createActionColumn, Table, type TableColumn } from '../../components/Table';
import { api } from '../../lib/api';
import { useAction } from '../../lib/useAction';
import { type Pricing, usePricePreviews } from './usePricePreviews';

const PAGE_SIZE = 20;

const COLUMNS: TableColumn<PricePreview>[] = [
  {
    header: 'Part',
    className: 'wrap-anywhere',
    renderCell: ({ description, partNo, discontinued, betterOffer }) => (
      <>
        {description}
        <CellNote>
          {partNo}
          {discontinued && ' · Discontinued'}
        </CellNote>
        {betterOffer && (
          <p className="text-sm font-semibold text-warning">
            “{betterOffer.title}” applies instead, at {formatPrice(betterOffer.priceCents)}
          </p>
        )}
      </>
    ),
  },
  {
    header: 'Regular',
    align: 'right',
    renderCell: ({ regularPriceCents }) => formatPrice(regularPriceCents),
  },
  {
    header: 'Offer price',
    align: 'right',
    className: 'font-bold text-heading',
    renderCell: ({ offerPriceCents }) => formatPrice(offerPriceCents),
  },
];

export function PartsCard({
  pricing,
  categories,
}: {
  pricing: Pricing;
  categories: PromotionOptions['categories'];
}): ReactElement {
  const { field } = useController<PromotionEdit, 'productIds'>({
    name: 'productIds',
    rules: { deps: ['discountPercent'] },
  });
  const productIds = field.value;
  const pages = chunk(productIds, PAGE_SIZE);
  const [requestedPageIndex, setPageIndex] = useState(0);
  const pageIndex = Math.min(requestedPageIndex, pages.length - 1);
  const prices = usePricePreviews(pages[pageIndex] ?? [], pricing);

  function addProducts(ids: string[]): void {
    const allIds = union(ids, productIds);
    if (allIds.length > MAX_PROMOTION_PRODUCT_COUNT) {
      toast.error(
        `Not added: a promotion lists ${formatCount(MAX_PROMOTION_PRODUCT_COUNT, 'part')} at most.`,
      );
      return;
    }
    field.onChange(allIds);
    setPageIndex(0);
  }

  const categoryAddition = useAction(
    (category: string) =>
      api.get('/admin/category-products', createListSchema(idSchema), { params: { category } }),
    { onSuccess: ({ items }) => addProducts(items) },
  );

  return (
    <Card
      isFlush
      title={formatCount(productIds.length, 'part')}
      actions={
        <>
          <PartPicker label="Add a part" className="w-52" onSelect={({ id }) => addProducts([id])} />
          {categories.length > 0 && (
            <Select
              aria-label="Add a category"
              className="w-44"
              value=""
              onChange={({ target }) => categoryAddition.run(target.value)}
            >
              <option value="">Add a category</option>
              {categories.map(({ name, productCount }) => (
                <option key={name} value={name}>
                  {upperFirst(name.replaceAll('_', ' '))} ({productCount})
                </option>
              ))}
            </Select>
          )}
        </>
      }
    >
      {productIds.length === 0 ? (
        <EmptyState icon={Package} title="No parts listed">
          Add the parts that get the discount. An announcement needs none.
        </EmptyState>
      ) : (
        <>
          <QueryState query={prices}>
            {(rows) => (
              <Table<PricePreview>
                label="Parts"
                rows={rows.filter(({ id }) => productIds.includes(id))}
                getRowKey={({ id }) => id}
                columns={[
                  ...COLUMNS,
                  createActionColumn(({ id, partNo }) => (
                    <Button
                      variant="icon"
                      icon={X}
                      className="-mx-2"
                      aria-label={`Remove ${partNo}`}
                      onClick={() => field.onChange(without(productIds, id))}
                    />
                  )),
                ]}
              />
            )}
          </QueryState>
          <div className="flex min-h-12 flex-wrap items-center gap-x-2 border-t px-5 py-1 text-sm text-secondary">
            <p className="flex-1 basis-48">
              {pricing.account ? `Prices shown for ${pricing.account.name}` : 'List prices shown'}. The
              discount comes off each account's own price.
            </p>
            <FieldError name="productIds" />
            <Button variant="link" onClick={() => field.onChange([])}>
              Remove all
            </Button>
            {pages.length > 1 && (
              <>
                <Button
                  variant="icon"
                  icon={ChevronLeft}
                  aria-label="Previous parts"
                  disabled={pageIndex === 0}
                  onClick={() => setPageIndex(pageIndex - 1)}
                />
                {pageIndex + 1} of {pages.length}
                <Button
                  variant="icon"
                  icon={ChevronRight}
                  aria-label="Next parts"
                  disabled={pageIndex === pages.length - 1}
                  onClick={() => setPageIndex(pageIndex + 1)}
                />
              </>
            )}
          </div>
        </>
      )}
    </Card>
  );
}
