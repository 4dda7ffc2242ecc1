import type { NameplateReading } from '@coilside/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ApiError } from '../../../api/ApiError';
import { describeError } from '../../../api/describeError';
import { Banner, Card, ListRow } from '../../../components';
import { useTheme } from '../../../context/ThemeContext';
import { useAuth } from '../../../context/useAuth';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

interface ReadingStatusProps {
  query: UseQueryResult<NameplateReading>;
  /** What the plate was photographed for, if the reading lacks it. */
  missingName: string | null;
}

const TYPING_HINT = 'Zoom in and type it below.';

function describeFailure(error: ApiError): string {
  if (error.code === 'reader_busy') return 'The photo reader is busy';
  if (error.code === 'reader_failed' || error.kind === 'server') return "The photo reader isn't responding";
  if (error.status === 429) return 'Too many photos for now';
  return error.isUnreachable ? 'No signal to read the photo' : describeError(error).title;
}

/** Says why there are no values to check, and how to go on. */
export function ReadingStatus({ query, missingName }: ReadingStatusProps): ReactNode {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { user } = useAuth();
  if (query.data) {
    const message = 'Retake it closer and without glare, or zoom in and type it below.';
    return (
      missingName && (
        <Banner
          tone="warning"
          icon="search-off"
          title={`We couldn't read the ${missingName}`}
          message={message}
        />
      )
    );
  }
  if (!user) {
    const action = { label: 'Sign in', onPress: () => navigation.navigate('SignIn') };
    return (
      <Banner
        tone="accent"
        icon="lock-outline"
        title="Sign in and we'll read it"
        message="Or zoom in and type it below."
        action={action}
      />
    );
  }
  if (query.error && !query.isFetching) {
    const action = { label: 'Retry', onPress: () => void query.refetch() };
    return (
      <Banner
        tone="warning"
        icon="cloud-off"
        title={describeFailure(query.error)}
        message={TYPING_HINT}
        action={action}
      />
    );
  }
  return (
    <Card divided role="status">
      <ListRow
        leading={<ActivityIndicator aria-hidden color={colors.accent} />}
        title="Reading the plate…"
        subtitle="You can also type it below."
      />
    </Card>
  );
}
