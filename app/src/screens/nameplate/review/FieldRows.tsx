import type { NameplateField } from '@coilside/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Icon, Row, Touchable } from '../../../components';
import { CONTROL_HEIGHT, SPACE } from '../../../constants/theme';
import { FlammabilityMark } from '../../../features/crossref/FlammabilityMark';
import { FIELD_TEXTS, formatFieldValue, type PlateValues } from './fields';

interface FieldRowsProps {
  fields: readonly NameplateField[];
  values: PlateValues;
  onEdit: (field: NameplateField) => void;
}

export function FieldRows({ fields, values, onEdit }: FieldRowsProps): ReactElement {
  return (
    <Card divided>
      {fields.map((field) => {
        const { label } = FIELD_TEXTS[field];
        const valueText = values[field] && formatFieldValue(field, values[field]);
        return (
          <Touchable
            key={field}
            aria-label={`${label}: ${valueText || 'Add'}`}
            onPress={() => onEdit(field)}
            style={styles.row}
          >
            <Row flex wrap>
              <AppText color="textSecondary" style={styles.label}>
                {label}
              </AppText>
              <AppText
                variant={valueText ? 'heading' : 'bodyStrong'}
                color={valueText ? undefined : 'accentText'}
                tabular
              >
                {valueText || 'Add'}
              </AppText>
              {field === 'refrigerant' && <FlammabilityMark refrigerant={values.refrigerant} />}
            </Row>
            <Icon name="edit" color="textHeading" />
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT.small + SPACE.xs,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
  },
  label: { minWidth: 92 },
});
