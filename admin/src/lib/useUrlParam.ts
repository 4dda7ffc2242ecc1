import { useSearchParams } from 'react-router';

/** Keeps a filter in the URL, so that a reload or Back restores it. An empty value removes the parameter. */
export function useUrlParam(name: string): [value: string, setValue: (value: string) => void] {
  const [searchParams, setSearchParams] = useSearchParams();
  function setValue(value: string): void {
    const nextParams = new URLSearchParams(searchParams);
    if (value) nextParams.set(name, value);
    else nextParams.delete(name);
    setSearchParams(nextParams, { replace: true, preventScrollReset: true });
  }
  return [searchParams.get(name) ?? '', setValue];
}
