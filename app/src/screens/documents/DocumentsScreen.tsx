import { type DocumentType, MAX_QUERY_LENGTH } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import {
  Chip,
  ChipGroup,
  EmptyState,
  Screen,
  SearchField,
  SplitView,
  Stack,
  useBreakpoint,
} from '../../components';
import { TYPE_OPTIONS } from '../../features/documents/documentTypes';
import { ScreenHeader } from '../../features/header/ScreenHeader';
import { useSearchText } from '../../features/query/useSearchText';
import type { RootScreenProps } from '../../navigation/routes';
import { DocumentList } from './DocumentList';
import { DocumentPane } from './viewer/DocumentPane';

export function DocumentsScreen(screenProps: RootScreenProps<'Documents'>): ReactElement {
  const { navigation, route } = screenProps;
  const { modelId, modelNo = 'One model' } = route.params ?? {};
  const { isSplit } = useBreakpoint();
  const { text, searchText, setText } = useSearchText(screenProps);
  const [type, setType] = useState<DocumentType | 'all'>('all');
  const [selectedId, setSelectedId] = useState<string>();

  function openDocument(id: string): void {
    Keyboard.dismiss();
    if (isSplit) setSelectedId(id);
    else navigation.navigate('DocumentViewer', { id });
  }

  function clearModel(): void {
    navigation.setParams({ modelId: undefined, modelNo: undefined });
  }

  function clearFilter(): void {
    clearModel();
    setText('');
    setType('all');
  }

  return (
    <Screen
      scroll={false}
      width={isSplit ? 'wide' : 'content'}
      header={
        <ScreenHeader title="Documents">
          {!!modelId && (
            <Chip selected icon="close" label={modelNo} aria-label={`${modelNo} only`} onPress={clearModel} />
          )}
        </ScreenHeader>
      }
    >
      <SplitView
        list={
          <Stack flex gap="md">
            <SearchField
              label="Model number or title"
              maxLength={MAX_QUERY_LENGTH}
              value={text}
              onChangeText={setText}
            />
            <ChipGroup
              label="Document type"
              layout="scroll"
              options={TYPE_OPTIONS}
              value={type}
              onChange={setType}
            />
            <DocumentList
              filter={{
                type: type === 'all' ? undefined : type,
                modelId: modelId || undefined,
                q: searchText || undefined,
              }}
              selectedId={isSplit ? selectedId : undefined}
              onOpen={openDocument}
              onClearFilter={clearFilter}
            />
          </Stack>
        }
        detail={
          selectedId ? (
            <DocumentPane key={selectedId} documentId={selectedId} />
          ) : (
            <EmptyState icon="description" tone="neutral" title="Pick a document" message="It opens here." />
          )
        }
      />
    </Screen>
  );
}
