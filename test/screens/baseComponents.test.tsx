import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { Amount } from '../../src/presentation/components/base/Amount';
import {
  computeBalanceFontSize,
  computeMaxRowFontScale,
} from '../../src/presentation/components/base/amountSize';
import { Button } from '../../src/presentation/components/base/Button';
import { Dialog } from '../../src/presentation/components/base/Dialog';
import { ErrorNotice } from '../../src/presentation/components/base/ErrorNotice';
import { DISMISSAL_DELAY_MS } from '../../src/presentation/components/base/modalQueue';
import { Notice } from '../../src/presentation/components/base/Notice';
import { TextField } from '../../src/presentation/components/base/TextField';
import { createSessionWrapper } from './sessionWrapper';

describe('Amount', () => {
  it('names the unit for screen readers when the text omits it', () => {
    render(<Amount sats={-2_002_496} network="mainnet" />, { wrapper: createSessionWrapper() });

    expect(screen.getByLabelText('−0.02 002 496 BTC')).toHaveTextContent('−0.02 002 496');
  });

  it('shows the unit of a test network by default', () => {
    render(<Amount sats={546} network="testnet" />, { wrapper: createSessionWrapper() });

    expect(screen.getByText('0.00 000 546 tBTC')).toBeOnTheScreen();
  });

  it('has no digit or sign in its text or label while balances are hidden', () => {
    render(<Amount sats={-2_002_496} network="mainnet" />, {
      wrapper: createSessionWrapper({ hideBalances: true }),
    });

    expect(screen.getByLabelText('Amount hidden')).toHaveTextContent('•••');
  });
});

describe('amount size', () => {
  const LARGEST_DIGITS = '21,000,000.00 000 000';

  it('keeps the balance size for an ordinary amount', () => {
    expect(computeBalanceFontSize('0.48 215 000', { width: 390, fontScale: 1 })).toBe(38);
  });

  it('shrinks a balance of 21 million BTC on a narrow screen at any font scale', () => {
    expect(computeBalanceFontSize(LARGEST_DIGITS, { width: 320, fontScale: 2 })).toBeLessThan(24);
  });

  it('limits the font scale of a row only for a long amount', () => {
    const computeScale = digits =>
      computeMaxRowFontScale({ digits, showsUnit: false, fontSize: 15 }, { width: 390 });

    expect(computeScale('0.48 215 000')).toBe(2);
    expect(computeScale(LARGEST_DIGITS)).toBeLessThan(1.6);
  });
});

describe('Button', () => {
  it.each(['isLoading', 'isDisabled'])('ignores a press with %s', propName => {
    const onPress = jest.fn();
    render(<Button label="Save" onPress={onPress} {...{ [propName]: true }} />);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('TextField', () => {
  it('keeps typed text out of the keyboard dictionary and autofill', () => {
    render(<TextField label="Key" isVerbatim />);

    expect(screen.getByLabelText('Key').props).toMatchObject({
      autoCorrect: false,
      autoCapitalize: 'none',
      autoComplete: 'off',
      spellCheck: false,
      importantForAutofill: 'no',
    });
  });

  it('announces its error to screen readers', () => {
    render(<TextField label="Label" error="Enter a label." />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter a label.');
  });
});

describe('Notice', () => {
  it('announces the message and advice of an error to screen readers', () => {
    render(<ErrorNotice error={{ message: 'No answer.', advice: 'Check the host.' }} />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'No answer. Check the host.',
    );
  });

  it('does not announce a warning', () => {
    render(<Notice tone="warn" title="Already used" />);

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('Already used');
  });
});

describe('Dialog', () => {
  function Dialogs({ visibleTitles }) {
    return ['First', 'Second'].map(title => (
      <Dialog
        key={title}
        title={title}
        isVisible={visibleTitles.includes(title)}
        onClose={jest.fn()}
      />
    ));
  }

  it('is presented only after its sibling has closed', async () => {
    render(<Dialogs visibleTitles={['First']} />);

    screen.rerender(<Dialogs visibleTitles={['First', 'Second']} />);
    expect(screen.queryByText('Second', { includeHiddenElements: true })).toBeNull();

    screen.rerender(<Dialogs visibleTitles={['Second']} />);
    expect(await screen.findByText('Second')).toBeOnTheScreen();
    expect(screen.queryByText('First', { includeHiddenElements: true })).toBeNull();
  });

  it('stays presented when it reopens during the dismissal delay', async () => {
    jest.useFakeTimers();
    render(<Dialogs visibleTitles={['First']} />);
    await act(() => jest.advanceTimersByTimeAsync(DISMISSAL_DELAY_MS));
    screen.rerender(<Dialogs visibleTitles={[]} />);
    await act(() => jest.advanceTimersByTimeAsync(DISMISSAL_DELAY_MS / 2));

    screen.rerender(<Dialogs visibleTitles={['First', 'Second']} />);
    await act(() => jest.advanceTimersByTimeAsync(DISMISSAL_DELAY_MS));
    jest.useRealTimers();

    expect(screen.getByText('First')).toBeOnTheScreen();
  });

  it('dismisses the keyboard when it opens', () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    render(<Dialogs visibleTitles={[]} />);

    screen.rerender(<Dialogs visibleTitles={['First']} />);

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('is presented inside another dialog', async () => {
    render(
      <Dialog title="Outer" isVisible onClose={jest.fn()}>
        <Dialog title="Inner" isVisible onClose={jest.fn()} />
      </Dialog>,
    );

    expect(await screen.findByText('Inner')).toBeOnTheScreen();
  });
});
