import { formatCount, type SourceCompressor } from '@coilside/domain';
import { formatBtuh, formatEvaporatingTemp } from '@coilside/domain/lookup';
import { LOOKUP_RETENTION_DAYS, type MatchReview } from '@coilside/domain/admin';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import compressorUrl from './compressor.svg';

function listSourceFacts(source: SourceCompressor): { value: string; label: string }[] {
  const { refrigerant, voltage, phase, capacityBtuh, evaporatingTempF } = source;
  return compact([
    refrigerant && { value: refrigerant, label: 'Refrigerant' },
    voltage && { value: `${voltage} V`, label: phase ? `${phase} phase` : 'Voltage' },
    capacityBtuh && {
      value: formatBtuh(capacityBtuh),
      label:
        evaporatingTempF === null ? 'Capacity' : `At ${formatEvaporatingTemp(evaporatingTempF)} evaporating`,
    },
  ]);
}

export function SourceBanner({ review }: { review: MatchReview }): ReactElement {
  const { sourceModel, sourceCompressor, lookupCount } = review;
  const facts = sourceCompressor ? listSourceFacts(sourceCompressor) : [];
  return (
    <div className="flex flex-wrap items-center gap-4 rounded-2xl bg-hero p-4 text-on-hero">
      <img src={compressorUrl} alt="" className="size-16" />
      <div className="min-w-0 flex-1 basis-48 wrap-anywhere">
        <p className="text-sm font-bold tracking-wide text-hero-accent uppercase">Replacing</p>
        <h2 className="text-xl font-extrabold">{sourceModel}</h2>
        <p className="text-sm text-hero-secondary">
          {sourceCompressor?.description ?? 'Model not recognized'} · {formatCount(lookupCount, 'lookup')} in{' '}
          {LOOKUP_RETENTION_DAYS} days
        </p>
      </div>
      {facts.length > 0 && (
        <dl className="flex flex-wrap gap-y-2 rounded-xl bg-hero-inset py-2.5 max-lg:w-full sm:divide-x">
          {facts.map(({ label, value }) => (
            <div key={label} className="flex grow flex-col-reverse border-on-hero/15 px-5">
              <dt className="text-sm text-hero-secondary">{label}</dt>
              <dd className="text-lg font-extrabold">{value}</dd>
            </div>
          ))}
        </dl>
      )}
    </div>
  );
}
