import type { SearchShortcut } from '@coilside/domain/lookup';
import type { ReactElement } from 'react';
import { HeroCard, IconTile, joinIdentifiers, ListRow, type ListRowProps } from '../../components';

interface ShortcutCardProps {
  shortcuts: readonly SearchShortcut[];
  onOpen: (shortcut: SearchShortcut) => void;
}

function describeShortcut(shortcut: SearchShortcut): Pick<ListRowProps, 'leading' | 'title' | 'subtitle'> {
  if (shortcut.kind === 'warranty') {
    return {
      leading: <IconTile icon="verified-user" tone="highlight" size={44} />,
      title: `Check warranty for ${shortcut.serial}`,
      subtitle: shortcut.isLabelled ? shortcut.model : 'If this is a serial number',
    };
  }
  return {
    leading: <IconTile icon="swap-horiz" tone="highlight" size={44} />,
    title: joinIdentifiers(`Cross-reference ${shortcut.model}`),
    subtitle: shortcut.summary ?? 'If this is a compressor model',
  };
}

/** Offers the lookups outside the catalog. It renders nothing without `shortcuts`. */
export function ShortcutCard({ shortcuts, onOpen }: ShortcutCardProps): ReactElement | null {
  if (shortcuts.length === 0) return null;
  return (
    <HeroCard divided>
      {shortcuts.map((shortcut) => (
        <ListRow key={shortcut.kind} {...describeShortcut(shortcut)} onPress={() => onOpen(shortcut)} />
      ))}
    </HeroCard>
  );
}
