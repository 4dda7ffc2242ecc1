import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { describeError } from '../../api/describeError';
import { useScanQuery } from '../../api/scan';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CodePanel, LOOKUP_STATUS, UnrecognizedCode } from './CodePanel';
import { createSearchAction, openScanResult } from './scanNavigation';

/** Looks `code` up and opens its screen. After a failure it keeps `code`, and retries on reconnect. */
export function CodeLookup(props: { code: string; onScanAgain: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const { data, error, isFetching, refetch } = useScanQuery(props.code);
  // The catalog can change, so a cached result counts only after the request has failed.
  const result = isFetching ? undefined : data;

  useFocusEffect(
    useCallback(() => {
      if (result && result.kind !== 'unrecognized') openScanResult(navigation, result);
    }, [navigation, result]),
  );

  if (error && !isFetching) {
    return (
      <CodePanel
        {...props}
        {...describeError(error)}
        {...(error.isUnreachable && { message: `We kept this code. ${describeError(error).message}` })}
        icon={error.isUnreachable ? 'cloud-off' : 'error-outline'}
        action={{ label: 'Retry', icon: 'refresh', onPress: () => void refetch() }}
      />
    );
  }
  if (result?.kind === 'unrecognized') {
    return <UnrecognizedCode {...props} action={createSearchAction(navigation, result.searchText)} />;
  }
  return <CodePanel {...props} {...LOOKUP_STATUS} />;
}
