import { classifyText } from '@coilside/domain/lookup';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { describeError } from '../../api/describeError';
import { useScanQuery } from '../../api/scan';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CodePanel, LOOKUP_STATUS } from './CodePanel';
import { openScanResult } from './scanNavigation';
import { UnresolvedCode } from './UnresolvedCode';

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
    // The cross-reference also works from the catalog on the device.
    const model = classifyText(props.code, 'scanned').compressor?.model;
    return (
      <CodePanel
        {...props}
        {...describeError(error)}
        {...(error.isUnreachable && { message: `We kept this code. ${describeError(error).message}` })}
        icon={error.isUnreachable ? 'cloud-off' : 'error-outline'}
        action={{ label: 'Retry', icon: 'refresh', onPress: () => void refetch() }}
        secondaryAction={
          model
            ? {
                label: 'Find replacements',
                icon: 'swap-horiz',
                onPress: () => navigation.replace('CrossRefResults', { model }),
              }
            : null
        }
      />
    );
  }
  if (result?.kind === 'unrecognized') return <UnresolvedCode {...props} result={result} />;
  return <CodePanel {...props} {...LOOKUP_STATUS} />;
}
