import { memo, type ReactElement, useEffect, useState } from 'react';
import { parseCrossRefQuery } from '../../../features/crossref/crossRefParams';
import { useDeviceLookup } from '../../../features/crossref/lookup/useDeviceLookup';

const DEBOUNCE_MS = 300;

const DeviceLookup = memo(function DeviceLookup({ model }: { model: string }): null {
  useDeviceLookup(parseCrossRefQuery({ model }));
  return null;
});

/** Loads the device's catalog, and looks `model` up in it when typing pauses, so that results open without a skeleton. */
export function LookupPreloader({ model }: { model: string }): ReactElement {
  const [debouncedModel, setDebouncedModel] = useState(model);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedModel(model), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [model]);
  return <DeviceLookup model={debouncedModel} />;
}
