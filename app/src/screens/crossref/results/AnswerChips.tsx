import type { CrossRefResponse } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { Chip, OptionSheet, Row } from '../../../components';
import type { CrossRefParams } from '../../../navigation/routes';

interface AnswerChipsProps {
  params: CrossRefParams;
  response: CrossRefResponse;
  onChange: (changes: CrossRefParams) => void;
}

/** Changes the refrigerant of a retrofitted system, or reopens the questions. */
export function AnswerChips({ params, response, onChange }: AnswerChipsProps): ReactElement | null {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { model, typedModel, voltage, phase, application } = params;
  const hasAnswers = Boolean(model && (typedModel || voltage || phase || application));
  const hasOtherRefrigerants = response.refrigerantOptions.length > 1;
  if (!hasAnswers && !hasOtherRefrigerants) return null;

  function clearAnswers(): void {
    // The refrigerant has its own chip. It is cleared only with the model, whose choice may decide it.
    const modelChanges = typedModel
      ? { model: typedModel, typedModel: undefined, refrigerant: undefined }
      : {};
    onChange({ voltage: undefined, phase: undefined, application: undefined, ...modelChanges });
  }

  return (
    <Row wrap>
      {hasOtherRefrigerants && (
        <Chip
          icon="swap-horiz"
          label={hasAnswers ? 'Refrigerant' : 'Retrofitted? Change refrigerant'}
          aria-haspopup="dialog"
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      {hasAnswers && <Chip label="Change answers" onPress={clearAnswers} />}
      <OptionSheet
        visible={isSheetVisible}
        label="Refrigerant in the system now"
        hint="Go by the retrofit tag if the unit has one."
        options={response.refrigerantOptions.map((value) => ({ value, label: value }))}
        value={response.sourceCompressor?.refrigerant}
        onChange={(refrigerant) => onChange({ refrigerant })}
        onClose={() => setIsSheetVisible(false)}
      />
    </Row>
  );
}
