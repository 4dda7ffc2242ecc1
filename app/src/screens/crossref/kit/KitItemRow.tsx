import type { KitLine } from '@coilside/domain';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Chip,
  ChipGroup,
  FieldMessage,
  Icon,
  joinIdentifiers,
  PriceText,
  ProductTile,
  Row,
  Select,
  Stack,
  Touchable,
} from '../../../components';
import { SPACE } from '../../../constants/theme';

interface KitItemRowProps {
  ref: Ref<View>;
  line: KitLine;
  showsError: boolean;
  /** The pickup store; undefined for a viewer who may not see stock. */
  storeName: string | undefined;
  /** Also shows the options of a slot that the unit's data has decided. */
  showsAllOptions: boolean;
  onCheckedChange: (isChecked: boolean) => void;
  onOptionChange: (label: string) => void;
}

const MAX_CHIP_COUNT = 4;
/** Until a size is picked from a longer list, this many of the smallest in the catalog take one tap. */
const SHORTCUT_COUNT = 3;

function OptionPicker({
  line: { slot, option },
  showsError,
  onOptionChange,
}: Omit<KitItemRowProps, 'ref'>): ReactElement {
  const error = showsError && !option ? 'Pick one, or uncheck this part' : undefined;
  const choiceProps = {
    label: slot.prompt ?? slot.title,
    options: slot.options.map(({ label, products }) => ({
      value: label,
      label,
      description: products.length === 0 ? "Not in the catalog. We'll ask the counter." : undefined,
    })),
    value: option?.label,
    onChange: onOptionChange,
  };
  if (slot.options.length > MAX_CHIP_COUNT) {
    const shortcuts = slot.options.filter(({ products }) => products.length > 0).slice(0, SHORTCUT_COUNT);
    return (
      <Stack style={styles.picker}>
        <Select {...choiceProps} error={error} />
        {!option && shortcuts.length > 0 && (
          <Row wrap>
            {shortcuts.map(({ label }) => (
              <Chip key={label} label={label} onPress={() => onOptionChange(label)} style={styles.shortcut} />
            ))}
          </Row>
        )}
      </Stack>
    );
  }

  return (
    <Stack style={styles.picker}>
      <AppText variant="bodySmall" weight="bold" color="textHeading">
        {choiceProps.label}
      </AppText>
      <ChipGroup {...choiceProps} />
      <FieldMessage error={error} />
    </Stack>
  );
}

export function KitItemRow({ ref, ...props }: KitItemRowProps): ReactElement {
  const { line, storeName, showsAllOptions, onCheckedChange } = props;
  const { slot, option, product, isChecked, isInStock } = line;
  const hasPicker =
    isChecked && slot.options.length > 1 && (showsAllOptions || slot.defaultOptionLabel === null);

  return (
    <View ref={ref}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onCheckedChange(!isChecked)}
        style={styles.target}
      >
        <Row>
          <Icon
            name={isChecked ? 'check-box' : 'check-box-outline-blank'}
            size={28}
            color={isChecked ? 'selected' : 'textSecondary'}
          />
          <ProductTile product={{ category: slot.category }} size={56} />
          <Stack flex gap="none">
            <Row wrap gap="none" justify="space-between">
              <AppText variant="bodyStrong">{slot.title}</AppText>
              <PriceText priceCents={product?.priceCents} offer={product?.offer} />
            </Row>
            {product && <AppText variant="bodySmall">{joinIdentifiers(product.detail)}</AppText>}
            <AppText variant="bodySmall" color="textSupporting">
              {joinIdentifiers(slot.advice)}
            </AppText>
            {isChecked && option && !product && (
              <AppText variant="bodySmall" weight="bold" color="warning">
                We&apos;ll ask for it in the order&apos;s note
              </AppText>
            )}
            {product && !!storeName && !isInStock && (
              <AppText variant="bodySmall" weight="bold" color="danger">
                Out of stock at {storeName}
              </AppText>
            )}
          </Stack>
        </Row>
      </Touchable>
      {hasPicker && <OptionPicker {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { padding: SPACE.md, paddingLeft: SPACE.sm, outlineOffset: -3 },
  shortcut: { maxWidth: '100%' },
  picker: { padding: SPACE.md, paddingTop: SPACE.none },
});
