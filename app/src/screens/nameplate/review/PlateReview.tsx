import type { NameplateField } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import {
  Accordion,
  ActionBar,
  AppText,
  Button,
  ContentColumn,
  ListRow,
  Screen,
  TextField,
  useIsKeyboardVisible,
} from '../../../components';
import { useNameplateReadingQuery } from '../../../api/nameplates';
import { ScreenHeader } from '../../../features/header/ScreenHeader';
import { AskCounterCard } from '../../../features/questions/AskCounter';
import type { NameplateParams } from '../../../navigation/routes';
import type { NameplatePhoto } from '../../../state/nameplatePhoto';
import { CodeCard } from './CodeCard';
import { FieldRows } from './FieldRows';
import { RATING_FIELDS } from './fields';
import { CODE_INPUT_PROPS, FieldSheet } from './FieldSheet';
import { LineSheet } from './LineSheet';
import { PlatePhoto } from './PlatePhoto';
import { ReadingStatus } from './ReadingStatus';
import { usePlateForm } from './usePlateForm';
import { usePlateSubmit } from './usePlateSubmit';

interface PlateReviewProps {
  photo: NameplatePhoto;
  params: NameplateParams;
  onRetake: () => void;
}

/** Shows what was read for the user to confirm or, without a reading, the photo above a text field. */
export function PlateReview({ photo, params, onRetake }: PlateReviewProps): ReactElement {
  const query = useNameplateReadingQuery(photo);
  const reading = query.data;
  const form = usePlateForm(reading);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [chosenKind, setChosenKind] = useState<NameplateParams['plate']>();
  const [isTyping, setIsTyping] = useState(false);
  /** With `field`, `text` is being edited. Without, it is a line that is being assigned. */
  const [sheet, setSheet] = useState<{ field?: NameplateField; text: string } | null>(null);
  const isUnit = (chosenKind ?? reading?.kind ?? params.plate) === 'unit';
  const submit = usePlateSubmit(form, isUnit, params);

  const { values } = form;
  const mainField = isUnit ? 'serial' : 'model';
  const isMainFieldRead = Boolean(isUnit ? reading?.serial : reading?.model.candidates[0]);
  // A reading that arrives late does not take the text field from a user who has started typing.
  const hasTextField = isTyping || !isMainFieldRead || values[mainField] === '';
  const editField = (field: NameplateField): void => setSheet({ field, text: values[field] });
  const cardProps = { reading, form, onEdit: editField };

  function saveValue(field: NameplateField, value: string): void {
    form.setValue(field, value);
    setSheet(null);
  }

  function handleTyping(text: string): void {
    setIsTyping(true);
    setChosenKind(isUnit ? 'unit' : 'compressor');
    form.setValue(mainField, text);
  }

  const header = (
    <>
      <ScreenHeader
        title={reading ? 'Check what we read' : 'Nameplate photo'}
        actions={[{ label: 'Retake', onPress: onRetake }]}
      />
      <ContentColumn>
        <PlatePhoto photo={photo} reading={reading} form={form} onPressLine={(text) => setSheet({ text })} />
      </ContentColumn>
    </>
  );
  const footer = (
    <ActionBar>
      <Button {...submit.mainAction} />
    </ActionBar>
  );
  return (
    <Screen width="form" gap="md" header={header} footer={!isKeyboardVisible && footer}>
      {!isKeyboardVisible && <ReadingStatus query={query} missingName={isMainFieldRead ? null : mainField} />}
      {hasTextField && (
        <TextField
          {...CODE_INPUT_PROPS}
          label={isUnit ? 'Serial number' : 'Compressor model'}
          enterKeyHint="search"
          value={values[mainField]}
          error={submit.error}
          onChangeText={handleTyping}
          onSubmitEditing={submit.mainAction.onPress}
        />
      )}
      {!hasTextField && <CodeCard {...cardProps} field={mainField} showsErrors={!!submit.error} />}
      {isUnit && values.model !== '' ? (
        <CodeCard {...cardProps} field="model" />
      ) : (
        <FieldRows fields={isUnit ? ['model'] : RATING_FIELDS} values={values} onEdit={editField} />
      )}
      {!!reading?.lines.length && (
        <>
          <AppText variant="bodySmall">Wrong or missing? Tap the right text on the photo.</AppText>
          <Accordion divided icon="notes" title="All the text we read">
            {reading.lines.map(({ text }, index) => (
              <ListRow key={index} title={text} onPress={() => setSheet({ text })} />
            ))}
          </Accordion>
        </>
      )}
      {(isUnit ? values.model !== '' : hasTextField) && (
        <Button variant="outline" size="small" {...submit.otherAction} />
      )}
      {!isUnit && !query.isFetching && <AskCounterCard params={submit.lookupParams} photo={photo} />}
      <Button
        variant="text"
        label={isUnit ? "This is a compressor's plate" : "This is the unit's plate"}
        onPress={() => setChosenKind(isUnit ? 'compressor' : 'unit')}
      />
      {sheet?.field && (
        <FieldSheet
          field={sheet.field}
          value={sheet.text}
          photo={photo}
          onSave={saveValue}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet && !sheet.field && (
        <LineSheet
          text={sheet.text}
          fields={isUnit ? ['serial', 'model'] : ['model', ...RATING_FIELDS]}
          onAssign={saveValue}
          onEdit={(field) => setSheet({ ...sheet, field })}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
