import { formatCount, formatMonthAndDay, formatPrice } from '@coilside/domain';
import { type PricePreview, type PromotionEdit, promotionEditSchema } from '@coilside/domain/admin';
import { ArrowLeft, CalendarDays, Plus, Store } from 'lucide-react';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Badge } from '../../components/Badge';
import { PromotionImage } from './PromotionImage';
import { StoreScopeText } from './storeScope';
import { type Pricing, usePricePreviews } from './usePricePreviews';

const PREVIEW_PART_COUNT = 10;

function PartRow({ part }: { part: PricePreview }): ReactElement {
  const priceCents = part.betterOffer?.priceCents ?? part.offerPriceCents;
  const isDiscounted = priceCents !== part.regularPriceCents;
  return (
    <li className="flex items-center gap-2 px-3 py-2">
      <div className="min-w-0 flex-1">
        <p className="line-clamp-2 font-bold text-heading">{part.description}</p>
        <p className="text-secondary">{part.partNo}</p>
        <p className="flex gap-2">
          <span className={isDiscounted ? 'font-extrabold text-link' : 'font-extrabold text-heading'}>
            {formatPrice(priceCents)}
          </span>
          {isDiscounted && <s className="text-secondary">{formatPrice(part.regularPriceCents)}</s>}
        </p>
      </div>
      <span className="grid size-10 shrink-0 place-items-center rounded-[10px] border-[1.5px] border-control text-heading">
        <Plus size={18} />
      </span>
    </li>
  );
}

/** The app's Promotion screen for the unsaved values of the surrounding Form. */
export function PhonePreview({ pricing }: { pricing: Pricing }): ReactElement {
  const {
    title,
    body,
    imageFileName = null,
    validTo,
    storeIds = [],
    productIds = [],
  } = useWatch<PromotionEdit>();
  // The app lists the parts by id.
  const firstIds = productIds
    .toSorted((left, right) => Number(left) - Number(right))
    .slice(0, PREVIEW_PART_COUNT);
  const parts = usePricePreviews(firstIds, pricing).data;
  const lastDate = promotionEditSchema.shape.validTo.safeParse(validTo).data;
  return (
    <div className="mx-auto flex h-150 max-w-80 flex-col overflow-clip rounded-[2.25rem] border-[5px] border-selected bg-background text-sm wrap-anywhere">
      <div className="border-b bg-surface px-3 pt-2 pb-3">
        <div className="mx-auto mb-3 h-4 w-20 rounded-full bg-selected" />
        <p className="flex items-center gap-3 text-base font-extrabold text-heading">
          <ArrowLeft size={18} /> Promotion
        </p>
      </div>
      <div
        role="group"
        aria-label="Phone preview"
        tabIndex={0}
        className="space-y-2 overflow-y-auto p-3 -outline-offset-2 [scrollbar-width:none]"
      >
        <PromotionImage fileName={imageFileName} className="rounded-xl" />
        <p className="text-lg font-extrabold text-heading">{title || 'Your title'}</p>
        <p className="whitespace-pre-line text-secondary">{body || 'Your message'}</p>
        <div className="flex flex-wrap gap-1.5 overflow-clip">
          {lastDate && (
            <Badge tone="accent" icon={CalendarDays}>
              Ends {formatMonthAndDay(lastDate)}
            </Badge>
          )}
          <Badge icon={Store}>
            <StoreScopeText storeIds={storeIds} />
          </Badge>
        </div>
        {productIds.length > 0 && parts && (
          <>
            <p className="pt-1 text-overline">{formatCount(productIds.length, 'part')}</p>
            <ul className="divide-y rounded-xl border bg-surface">
              {parts.map((part) => (
                <PartRow key={part.id} part={part} />
              ))}
            </ul>
          </>
        )}
      </div>
    </div>
  );
}
