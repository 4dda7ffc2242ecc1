import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { CodeInput } from './CodeInput';

function changeCode(value, text) {
  const callbacks = { onChangeText: jest.fn(), onComplete: jest.fn() };
  render(<CodeInput label="Code" value={value} {...callbacks} />);
  fireEvent.changeText(screen.getByLabelText('Code'), text);
  return callbacks;
}

describe('CodeInput', () => {
  it('does not call onComplete for a partial code', () => {
    const { onChangeText, onComplete } = changeCode('48', '482');
    expect(onChangeText).toHaveBeenCalledWith('482');
    expect(onComplete).not.toHaveBeenCalled();
  });

  it('removes the separators of a pasted code', () => {
    expect(changeCode('', ' 482-719\n').onComplete).toHaveBeenCalledWith('482719');
  });

  // `caretHidden` sets `isCursorVisible`, without which Android's Editor disables its insertion menu.
  it('keeps the Paste menu on Android, with a transparent caret', () => {
    changeCode('', '');
    expect(screen.getByLabelText('Code').props).toMatchObject({
      caretHidden: Platform.OS !== 'android',
      cursorColor: 'transparent',
    });
  });

  it('replaces the typed digits with a whole pasted code', () => {
    expect(changeCode('11', '11482719').onComplete).toHaveBeenCalledWith('482719');
  });

  it('does not call onComplete again for a seventh digit', () => {
    expect(changeCode('482719', '4827190').onComplete).not.toHaveBeenCalled();
  });
});
