import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { NumberField } from './NumberField';
import { parseNumberText } from './numberText';

function ControlledField({ initialValue = '', ...props }) {
  const [value, setValue] = useState(initialValue);
  return <NumberField label="Reading" value={value} onChangeText={setValue} {...props} />;
}

function renderField(props = {}) {
  render(<ControlledField {...props} />);
  return screen.getByLabelText('Reading');
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('NumberField', () => {
  it('converts a decimal comma to a point', () => {
    const input = renderField();
    fireEvent.changeText(input, '52,5');
    expect(input).toHaveDisplayValue('52.5');
  });

  it.each([
    ['1,000', '1000'],
    ['2,413.5', '2413.5'],
    ['1.000', '1.000'],
    ['118,25', '118.25'],
    ['0,875', '0.875'],
  ])('reads "%s" as %s, typed or pasted', (text, expected) => {
    const input = renderField();
    for (const key of text) fireEvent.changeText(input, input.props.value + key);
    expect(input).toHaveDisplayValue(expected);
    fireEvent.changeText(input, '');
    fireEvent.changeText(input, text);
    expect(input).toHaveDisplayValue(expected);
  });

  it('reads a comma as a thousands separator in an integer field', () => {
    const input = renderField({ integer: true });
    fireEvent.changeText(input, '31,000');
    expect(input).toHaveDisplayValue('31000');
  });

  it.each(['12.5', ''])('toggles the sign of "%s" without an error', (initialValue) => {
    const input = renderField({ signed: true, initialValue });
    pressButton('Change sign of Reading');
    expect(input).toHaveDisplayValue(`-${initialValue}`);
    expect(screen.queryByRole('alert')).toBeNull();
    pressButton('Change sign of Reading');
    expect(input).toHaveDisplayValue(initialValue);
  });

  it.each([
    { initialValue: '1.1', signed: false, expected: '0.1' },
    { initialValue: '0.5', signed: false, expected: '0' },
    { initialValue: '0.5', signed: true, expected: '-0.5' },
  ])('decrements $initialValue to $expected when signed is $signed', ({ expected, ...props }) => {
    const input = renderField({ step: 1, ...props });
    pressButton('Decrease Reading');
    expect(input).toHaveDisplayValue(expected);
  });

  it('keeps text that is not a number and shows an error', () => {
    const input = renderField();
    fireEvent.changeText(input, '1e3');
    expect(input).toHaveDisplayValue('1e3');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number');
  });
});

describe('parseNumberText', () => {
  it('parses signed decimals', () => {
    expect(['118', '-4.5', '.5', '12.'].map(parseNumberText)).toEqual([118, -4.5, 0.5, 12]);
  });

  it.each(['', '-', '.', '1.2.3', '1e3', '0x10'])('returns null for "%s"', (text) => {
    expect(parseNumberText(text)).toBeNull();
  });
});
