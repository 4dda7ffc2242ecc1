import { fireEvent, render, screen } from '@testing-library/react-native';
import { Stepper } from './Stepper';

describe('Stepper', () => {
  it('steps by 1 and accepts a typed quantity', () => {
    const onChange = jest.fn();
    render(<Stepper value={5} onChange={onChange} />);
    fireEvent.press(screen.getByRole('button', { name: 'Increase quantity' }));
    fireEvent.press(screen.getByRole('button', { name: 'Decrease quantity' }));
    fireEvent.changeText(screen.getByLabelText('Quantity'), '120');
    expect(onChange.mock.calls).toEqual([[6], [4], [120]]);
  });

  it.each([
    [1, 'Decrease quantity'],
    [999, 'Increase quantity'],
  ])('at %i disables "%s"', (value, name) => {
    render(<Stepper value={value} onChange={jest.fn()} />);
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it.each(['', '0', '1.5', '-2', '1000'])('keeps the value when the text is "%s"', (text) => {
    const onChange = jest.fn();
    render(<Stepper value={5} onChange={onChange} />);
    const input = screen.getByLabelText('Quantity');
    fireEvent.changeText(input, text);
    fireEvent(input, 'blur');
    expect(onChange).not.toHaveBeenCalled();
    expect(input).toHaveDisplayValue('5');
  });

  it('replaces the minus button with a delete button at 1', () => {
    const onRemove = jest.fn();
    render(<Stepper value={1} onChange={jest.fn()} onRemove={onRemove} itemName="Contactor" />);
    fireEvent.press(screen.getByRole('button', { name: 'Remove Contactor' }));
    expect(onRemove).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('button', { name: /Decrease/ })).toBeNull();
  });
});
