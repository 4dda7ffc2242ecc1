import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  ConfirmDialog,
  type IconName,
  ListRow,
  Section,
  useBreakpoint,
  useCurrentMinute,
} from '../../components';
import { SPACE } from '../../constants/theme';
import { type AppNavigation, openTab, useAppNavigation } from '../../navigation/useAppNavigation';
import {
  type LookupKind,
  type RecentLookup,
  removeRecentLookups,
  useRecentLookups,
} from '../../state/recentLookups';

interface RecentLookupsProps {
  /** Defaults to every kind. */
  kinds?: readonly LookupKind[];
  /** The row count before "Show all". */
  limit?: number;
  /** Rendered when there are no lookups. */
  empty?: ReactNode;
}

const KIND_ICONS: Record<LookupKind, IconName> = {
  serial: 'verified-user',
  model: 'hvac',
  part: 'build',
  crossref: 'swap-horiz',
};
const ALL_KINDS = Object.keys(KIND_ICONS) as LookupKind[];

function formatLookupDay(timestamp: string, now: Date): string {
  const ageDays = differenceInCalendarDays(now, timestamp);
  return ageDays < 1 ? 'Today' : format(timestamp, ageDays < 7 ? 'EEE' : 'MMM d');
}

function openLookup(navigation: AppNavigation, { kind, query, productId, params }: RecentLookup): void {
  if (kind === 'serial') navigation.navigate('Warranty', { ...params, serial: query });
  else if (kind === 'crossref') navigation.navigate('CrossRefResults', params ?? { model: query });
  else if (!productId) openTab(navigation, 'Parts', { q: query });
  else if (kind === 'model') navigation.navigate('ModelDetail', { id: productId });
  else navigation.navigate('PartDetail', { id: productId });
}

/** A section of the device's recent lookups, newest first. Each row reopens its result. */
export function RecentLookups({ kinds = ALL_KINDS, limit = 5, empty = null }: RecentLookupsProps): ReactNode {
  const navigation = useAppNavigation();
  const now = useCurrentMinute();
  const { hasLargeText } = useBreakpoint();
  // A result adds its lookup while it opens over this list, and must not wait for it.
  const lookups = useDeferredValue(useRecentLookups(kinds));
  const [isExpanded, setIsExpanded] = useState(false);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  if (lookups.length === 0) return empty;

  function clearLookups(): void {
    setIsConfirmingClear(false);
    removeRecentLookups(lookups.map(({ id }) => id));
  }

  const visibleLookups = isExpanded ? lookups : lookups.slice(0, limit);
  return (
    <Section
      title="Recent lookups"
      trailing={
        <Button
          variant="text"
          color="textSecondary"
          label="Remove all"
          onPress={() => setIsConfirmingClear(true)}
          style={styles.headerButton}
        />
      }
    >
      <Card divided>
        {visibleLookups.map((lookup) => (
          <ListRow
            key={lookup.id}
            // With large text, a part number needs the row's full width.
            {...(hasLargeText
              ? { chevron: false }
              : { icon: kinds.length === 1 ? 'history' : KIND_ICONS[lookup.kind] })}
            title={lookup.query}
            subtitle={lookup.subtitle}
            value={formatLookupDay(lookup.at, now)}
            onPress={() => openLookup(navigation, lookup)}
          />
        ))}
      </Card>
      {visibleLookups.length < lookups.length && (
        <Button
          variant="tonal"
          size="small"
          label={`Show all ${lookups.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <ConfirmDialog
        visible={isConfirmingClear}
        destructive
        title="Remove these lookups?"
        message="They are only on this device. Your cart and orders stay as they are."
        confirmLabel="Remove"
        onConfirm={clearLookups}
        onCancel={() => setIsConfirmingClear(false)}
      />
    </Section>
  );
}

// The touch target extends into the gaps around the section header.
const styles = StyleSheet.create({ headerButton: { marginVertical: -SPACE.sm } });
