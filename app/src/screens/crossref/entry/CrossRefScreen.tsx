import { describePartialModel, MAX_QUERY_LENGTH } from '@coilside/domain';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import {
  ActionBar,
  Button,
  Card,
  ListRow,
  PageHeading,
  ProductTile,
  Screen,
  SearchField,
  Stack,
  useIsKeyboardVisible,
} from '../../../components';
import { pickUnitParams } from '../../../features/crossref/crossRefParams';
import { ScreenHeader } from '../../../features/header/ScreenHeader';
import { RecentLookups } from '../../../features/recentLookups/RecentLookups';
import type { CrossRefParams, RootScreenProps } from '../../../navigation/routes';
import { useCrossRefActions } from '../useCrossRefActions';
import { CompletionList } from './CompletionList';
import { ModelDecoder } from './ModelDecoder';

// A keystroke renders none of these three again.
const HEADER = <ScreenHeader title="Compressor Cross-Ref" />;
const RECENT_LOOKUPS = <RecentLookups kinds={['crossref']} />;
const SpecsBar = memo(function SpecsBar({ params }: { params: CrossRefParams | undefined }): ReactElement {
  const { searchBySpecs } = useCrossRefActions(params ?? {});
  return (
    <ActionBar>
      <Button variant="outline" prefix="Can't read it?" {...searchBySpecs} />
    </ActionBar>
  );
});

export function CrossRefScreen({ navigation, route: { params } }: RootScreenProps<'CrossRef'>): ReactElement {
  const [text, setText] = useState(params?.model ?? '');
  const [appliedParams, setAppliedParams] = useState(params);
  const description = useMemo(() => describePartialModel(text), [text]);
  // On a small phone the keyboard leaves room for only the field and the decoder.
  const isKeyboardVisible = useIsKeyboardVisible();
  const typedModel = text.trim().toUpperCase().slice(0, MAX_QUERY_LENGTH);
  const completions = description?.completions ?? [];

  // A scan, and Edit on the results, return here with new params.
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params?.model) setText(params.model);
  }

  function openResults(model: string): void {
    if (model === '') return;
    Keyboard.dismiss();
    navigation.navigate('CrossRefResults', { ...pickUnitParams(params), model });
  }

  return (
    <Screen width="form" header={HEADER} footer={!isKeyboardVisible && <SpecsBar params={params} />}>
      {!isKeyboardVisible && (
        <PageHeading
          overline={params?.serial ? `Old compressor in ${params.serial}` : 'Old compressor'}
          title="What's on the plate?"
        />
      )}
      <SearchField
        size="large"
        label="Compressor model"
        placeholder="Model or part number"
        autoFocus
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => openResults(typedModel)}
        onScan={() => navigation.navigate('Scan', { returnTo: 'compressor' })}
      />
      {description && (
        <Stack gap="none">
          <ModelDecoder description={description} />
          {completions.length > 0 && (
            <CompletionList typedText={text} completions={completions} onSelect={openResults} />
          )}
        </Stack>
      )}
      {!description && (
        <Card divided>
          <ListRow
            leading={<ProductTile name="compressor" size={56} />}
            title={typedModel ? 'Keep typing, or look it up as is' : 'Type it as you see it'}
            subtitle="Copeland, Tecumseh, Bristol, Danfoss, Embraco, LG, or the unit maker's part number."
          />
        </Card>
      )}
      {typedModel !== '' && (
        <Button
          variant={completions.length > 0 ? 'text' : 'primary'}
          label={completions.length > 0 ? 'Look it up as typed' : 'Find replacements'}
          onPress={() => openResults(typedModel)}
        />
      )}
      {RECENT_LOOKUPS}
    </Screen>
  );
}
