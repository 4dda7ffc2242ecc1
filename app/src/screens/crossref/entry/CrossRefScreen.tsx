import { MAX_QUERY_LENGTH, normalizePartNumber } from '@coilside/domain';
import { COMPRESSOR_BRAND_NAMES, describePartialModel } from '@coilside/domain/lookup';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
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
  useStableCallback,
} from '../../../components';
import { pickUnitParams } from '../../../features/crossref/crossRefParams';
import { useModelParserPreload } from '../../../features/crossref/useModelParserPreload';
import { ScreenHeader } from '../../../features/header/ScreenHeader';
import { PhotographPlateButton } from '../../../features/photo/PhotographPlateButton';
import { RecentLookups } from '../../../features/recentLookups/RecentLookups';
import type { RootScreenProps } from '../../../navigation/routes';
import { UnitChip } from '../facts/UnitChip';
import { useCrossRefActions } from '../useCrossRefActions';
import { CompletionList } from './CompletionList';
import { LookupPreloader } from './LookupPreloader';
import { ModelDecoder } from './ModelDecoder';

const BRAND_HINT = `${COMPRESSOR_BRAND_NAMES.slice(0, 5).join(', ')} and more, or the unit maker's part number.`;

// A keystroke renders neither of these again.
const RECENT_LOOKUPS = <RecentLookups kinds={['crossref']} />;
const COMPRESSOR_TILE = <ProductTile name="compressor" size={56} />;

interface ModelEntryProps extends RootScreenProps<'CrossRef'> {
  /** Receives false while the text differs from the plate of the unit in the route's params. */
  onUnitPlateChange: (isUnitPlate: boolean) => void;
}

function ModelEntry({ navigation, route: { params }, onUnitPlateChange }: ModelEntryProps): ReactElement {
  const [text, setText] = useState(params?.model ?? '');
  const [appliedParams, setAppliedParams] = useState(params);
  const description = useMemo(() => describePartialModel(text), [text]);
  // On a small phone the keyboard leaves room for only the field and the decoder.
  const isKeyboardVisible = useIsKeyboardVisible();
  const typedModel = text.trim().toUpperCase().slice(0, MAX_QUERY_LENGTH);
  const completions = description?.completions ?? [];
  const isUnitPlate = normalizePartNumber(params?.unitPlate ?? text) === normalizePartNumber(text);
  const unitParams = isUnitPlate ? pickUnitParams(params) : {};
  useModelParserPreload();
  useEffect(() => onUnitPlateChange(isUnitPlate), [isUnitPlate, onUnitPlateChange]);

  // A scan, and Edit on the results, return here with new params.
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params?.model) setText(params.model);
  }

  function openResults(model: string): void {
    if (model === '') return;
    Keyboard.dismiss();
    if (unitParams.equipmentId || unitParams.serial) navigation.setParams({ model: text, unitPlate: text });
    navigation.navigate('CrossRefResults', { ...unitParams, model });
  }

  const submitText = useStableCallback(() => openResults(typedModel));

  return (
    <>
      {!isKeyboardVisible && <PageHeading overline="Old compressor" title="What's on the plate?" />}
      <SearchField
        size="large"
        label="Compressor model"
        placeholder="Model or part number"
        autoFocus
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        onScan={() => navigation.navigate('Scan', { returnTo: 'compressor' })}
      />
      {!!(unitParams.equipmentId ?? unitParams.serial) && (
        <UnitChip params={unitParams} onRemove={() => navigation.replaceParams({ model: text })} />
      )}
      {typedModel === '' && <PhotographPlateButton {...unitParams} />}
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
            leading={COMPRESSOR_TILE}
            title={typedModel ? 'Keep typing, or look it up as is' : 'Type it as you see it'}
            subtitle={BRAND_HINT}
          />
        </Card>
      )}
      {typedModel !== '' && (
        <Button
          variant={completions.length > 0 ? 'text' : 'primary'}
          label={completions.length > 0 ? 'Look it up as typed' : 'Find replacements'}
          onPress={submitText}
        />
      )}
      {typedModel !== '' && <PhotographPlateButton {...unitParams} />}
      {RECENT_LOOKUPS}
      <LookupPreloader model={description?.expectedNext === null ? typedModel : ''} />
    </>
  );
}

/** `ModelEntry` holds the text, so that a keystroke does not render the screen around it. */
export function CrossRefScreen(screenProps: RootScreenProps<'CrossRef'>): ReactElement {
  const [isUnitPlate, setIsUnitPlate] = useState(true);
  const { searchBySpecs } = useCrossRefActions(isUnitPlate ? pickUnitParams(screenProps.route.params) : {});
  const footer = !useIsKeyboardVisible() && (
    <ActionBar>
      <Button variant="outline" prefix="Can't read it?" {...searchBySpecs} />
    </ActionBar>
  );
  return (
    <Screen width="form" header={<ScreenHeader title="Compressor Cross-Ref" />} footer={footer}>
      <ModelEntry {...screenProps} onUnitPlateChange={setIsUnitPlate} />
    </Screen>
  );
}
