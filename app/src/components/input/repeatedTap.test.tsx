import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from './Button';
import { Stepper } from './numeric/Stepper';

let timeMs = 0;

function tapControl(name, { delayMs = 10_000, x = 100, y = 700 } = {}) {
  timeMs += delayMs;
  fireEvent.press(screen.getByRole('button', { name }), {
    currentTarget: name,
    nativeEvent: { pageX: x, pageY: y, timestamp: timeMs },
  });
}

function renderButtons() {
  const onSubmit = jest.fn();
  render(
    <>
      <Button label="Add kit" onPress={jest.fn()} />
      <Button label="Submit" onPress={onSubmit} />
    </>,
  );
  tapControl('Add kit');
  return onSubmit;
}

function Line({ name, initialValue, onRemove = undefined }) {
  const [value, setValue] = useState(initialValue);
  return <Stepper itemName={name} value={value} onChange={setValue} onRemove={onRemove} />;
}

it.each([
  [{ delayMs: 60 }, 0],
  [{ delayMs: 590, x: 120, y: 715 }, 0],
  [{ delayMs: 650 }, 1],
  [{ delayMs: 200, x: 148 }, 1],
])('passes a second tap of %j to another control %i times', (secondTap, callCount) => {
  const onSubmit = renderButtons();
  tapControl('Submit', secondTap);
  expect(onSubmit).toHaveBeenCalledTimes(callCount);
});

it('ignores every tap of a series that outlasts the interval', () => {
  const onSubmit = renderButtons();
  for (let count = 0; count < 4; count++) tapControl('Submit', { delayMs: 400 });
  expect(onSubmit).not.toHaveBeenCalled();
});

it('passes a press from a key or a screen reader', () => {
  const onSubmit = renderButtons();
  tapControl('Submit', { delayMs: 60, x: 0, y: 0 });
  tapControl('Submit', { delayMs: 60, x: 0, y: 0 });
  expect(onSubmit).toHaveBeenCalledTimes(2);
});

it('counts repeated taps on a stepper, and stops before the removal', () => {
  const onRemove = jest.fn();
  render(<Line name="drier" initialValue={3} onRemove={onRemove} />);
  tapControl('Decrease quantity of drier');
  tapControl('Decrease quantity of drier', { delayMs: 150 });
  tapControl('Remove drier', { delayMs: 150 });
  expect(screen.getByLabelText('Quantity of drier')).toHaveDisplayValue('1');
  expect(onRemove).not.toHaveBeenCalled();
  tapControl('Remove drier', { delayMs: 900 });
  expect(onRemove).toHaveBeenCalledTimes(1);
});

it.each(['Remove drier', 'Increase quantity of drier'])(
  'leaves a stepper unchanged when it moves under a repeat of %s',
  (firstLabel) => {
    render(
      <>
        <Line name="drier" initialValue={1} onRemove={jest.fn()} />
        <Line name="contactor" initialValue={5} />
      </>,
    );
    tapControl(firstLabel);
    tapControl('Decrease quantity of contactor', { delayMs: 150 });
    tapControl('Decrease quantity of contactor', { delayMs: 150 });
    expect(screen.getByLabelText('Quantity of contactor')).toHaveDisplayValue('5');
  },
);
