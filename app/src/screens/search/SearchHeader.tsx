import { MAX_QUERY_LENGTH } from '@coilside/domain';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useRef } from 'react';
import type { TextInput } from 'react-native';
import { SearchField, useBreakpoint } from '../../components';
import { ScreenHeader } from '../../features/header/ScreenHeader';
import type { TabScreenProps } from '../../navigation/routes';

interface SearchHeaderProps extends TabScreenProps<'Parts'> {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function SearchHeader({
  navigation,
  route,
  text,
  onChangeText,
  onSubmit,
}: SearchHeaderProps): ReactElement {
  const { isSplit } = useBreakpoint();
  const inputRef = useRef<TextInput>(null);
  const isFocusRequested = route.params?.focus !== undefined;

  useFocusEffect(
    useCallback(() => {
      if (!isFocusRequested) return;
      // The tab becomes visible, and so focusable, in the frame after the navigation state changes.
      const frameId = requestAnimationFrame(() => {
        inputRef.current?.focus();
        navigation.setParams({ focus: undefined });
      });
      return () => cancelAnimationFrame(frameId);
    }, [isFocusRequested, navigation]),
  );

  return (
    <ScreenHeader variant="search" title="Parts & Models" showCart={isSplit}>
      <SearchField
        ref={inputRef}
        label="Model, part or serial number"
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onScan={() => navigation.navigate('Scan', { returnTo: 'search' })}
      />
    </ScreenHeader>
  );
}
