import { fireEvent, render, screen } from '@testing-library/react-native';
import { ToastProvider } from '../../overlay/ToastProvider';
import { Select } from './Select';

const OPTIONS = [
  { value: 'r410a', label: 'R-410A', section: 'Recent' },
  { value: 'r22', label: 'R-22', section: 'All' },
  { value: 'r454b', label: 'R-454B', section: 'All' },
];

function openSelect() {
  fireEvent.press(screen.getByRole('button', { name: 'Refrigerant: R-410A' }));
}

function renderOpenSelect() {
  const onChange = jest.fn();
  render(<Select label="Refrigerant" options={OPTIONS} value="r410a" onChange={onChange} searchable />, {
    wrapper: ToastProvider,
  });
  openSelect();
  return onChange;
}

describe('Select', () => {
  it('lists sections and checks the current option', () => {
    renderOpenSelect();
    expect(screen.getByRole('heading', { name: 'Recent' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'R-410A' })).toBeChecked();
  });

  it('filters without regard to case or punctuation, and closes on selection', () => {
    const onChange = renderOpenSelect();
    fireEvent.changeText(screen.getByLabelText('Search'), 'r454');
    fireEvent.press(screen.getByRole('radio'));
    expect(onChange).toHaveBeenCalledWith('r454b');
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('resets the filter and keeps the value when it is closed', () => {
    const onChange = renderOpenSelect();
    fireEvent.changeText(screen.getByLabelText('Search'), '999');
    expect(screen.getByText('No matches')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    openSelect();
    expect(screen.getAllByRole('radio')).toHaveLength(OPTIONS.length);
    expect(onChange).not.toHaveBeenCalled();
  });
});
