import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider, useQueryClient } from '@tanstack/react-query';
import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { createStore } from 'zustand/vanilla';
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
import { Screen } from '../../src/presentation/components/base/Screen';
import { Text } from '../../src/presentation/components/base/Text';
import { TextField } from '../../src/presentation/components/base/TextField';
import { useDatabaseQuery } from '../../src/presentation/hooks/useDatabaseQuery';
import { useDiscardGuard } from '../../src/presentation/hooks/useDiscardGuard';
import { useDraft } from '../../src/presentation/hooks/useDraft';
import { usePagedQuery } from '../../src/presentation/hooks/usePagedQuery';
import { ErrorBoundary } from '../../src/presentation/screens/startup/ErrorBoundary';
import { createQueryClient, reloadQueries } from '../../src/presentation/store/queryClient';
import { SessionContext } from '../../src/presentation/store/session';

function createSessionWrapper({ hideBalances = false, isLocked = false } = {}) {
  const queryClient = createQueryClient();
  // An infinite lifetime schedules no timer that would outlive the test.
  queryClient.setQueryDefaults([], { gcTime: Infinity });
  const session = {
    store: createStore(() => ({ preferences: { unit: 'btc', hideBalances } })),
    services: { lock: { isLocked: () => isLocked } },
    drafts: new Map(),
  };
  return ({ children }) => (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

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

describe('useDraft', () => {
  it.each([
    [true, 'Savings'],
    [false, ''],
  ])('after an unmount with isLocked %s has the value "%s"', (isLocked, expectedValue) => {
    const wrapper = createSessionWrapper({ isLocked });
    const { result, unmount } = renderHook(() => useDraft('label', ''), { wrapper });
    act(() => result.current[1]('Savings'));

    unmount();
    const remounted = renderHook(() => useDraft('label', ''), { wrapper });

    expect(remounted.result.current[0]).toBe(expectedValue);
  });
});

describe('queries', () => {
  it('appends pages until one is short', async () => {
    const rows = ['a', 'b', 'c'];
    const loadPage = async ({ offset, limit }) => rows.slice(offset, offset + limit);
    const { result } = renderHook(() => usePagedQuery(['rows'], loadPage, { pageSize: 2 }), {
      wrapper: createSessionWrapper(),
    });
    await waitFor(() => expect(result.current).toMatchObject({ items: ['a', 'b'], hasMore: true }));

    result.current.loadMore();

    await waitFor(() => expect(result.current).toMatchObject({ items: rows, hasMore: false }));
  });

  /** Pages have one item, and each resolves only at a call of `resolvePage`. */
  function renderDeferredPages() {
    const offsets = [];
    const resolvers = [];
    function loadPage({ offset }) {
      offsets.push(offset);
      return new Promise(resolve => resolvers.push(() => resolve([offset])));
    }
    const { result } = renderHook(
      () => ({ ...usePagedQuery(['rows'], loadPage, { pageSize: 1 }), client: useQueryClient() }),
      { wrapper: createSessionWrapper() },
    );
    async function resolvePage() {
      await waitFor(() => expect(resolvers).not.toHaveLength(0), { interval: 5 });
      resolvers.shift()();
    }
    const waitForItems = items => waitFor(() => expect(result.current.items).toEqual(items));
    return { result, offsets, resolvePage, waitForItems };
  }

  it('loads a page that was requested during a reload', async () => {
    const { result, offsets, resolvePage, waitForItems } = renderDeferredPages();
    await resolvePage();
    await waitForItems([0]);
    void reloadQueries(result.current.client);
    await waitFor(() => expect(offsets).toEqual([0, 0]));

    result.current.loadMore();
    await resolvePage();
    await resolvePage();

    await waitForItems([0, 1]);
  });

  it('reads no further page of a cancelled reload', async () => {
    const { result, offsets, resolvePage, waitForItems } = renderDeferredPages();
    await resolvePage();
    await waitForItems([0]);
    result.current.loadMore();
    await resolvePage();
    await waitForItems([0, 1]);
    result.current.reload();

    await result.current.client.cancelQueries();
    await resolvePage();
    await act(async () => undefined);

    expect(offsets).toEqual([0, 1, 0]);
  });

  it('describes a failure without its exception text', async () => {
    const load = () => Promise.reject(new Error('disk I/O error'));
    const { result } = renderHook(() => useDatabaseQuery(['rows'], load), {
      wrapper: createSessionWrapper(),
    });

    await waitFor(() => expect(result.current.error?.message).toBe('Something went wrong.'));
  });
});

describe('useDiscardGuard', () => {
  const Stack = createNativeStackNavigator();

  function ListRoute() {
    return <Text>List</Text>;
  }

  function FormRoute({ navigation }) {
    const { discardDialog, allowLeaving } = useDiscardGuard(true);
    function saveForm() {
      allowLeaving();
      navigation.goBack();
    }
    return (
      <Screen title="Form">
        <Button label="Save" onPress={saveForm} />
        {discardDialog}
      </Screen>
    );
  }

  beforeEach(() => {
    render(
      <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="List" component={ListRoute} />
          <Stack.Screen name="Form" component={FormRoute} />
        </Stack.Navigator>
      </NavigationContainer>,
    );
  });

  it('stays on the form after "Keep editing"', async () => {
    fireEvent.press(screen.getByLabelText('Back'));
    fireEvent.press(await screen.findByText('Keep editing'));

    await waitFor(() => expect(screen.queryByText('Keep editing')).toBeNull());
    expect(screen.getByText('Form')).toBeOnTheScreen();
  });

  it('leaves the form after "Discard"', async () => {
    fireEvent.press(screen.getByLabelText('Back'));
    fireEvent.press(await screen.findByText('Discard'));

    expect(await screen.findByText('List')).toBeOnTheScreen();
  });

  it('asks nothing after allowLeaving', async () => {
    fireEvent.press(screen.getByText('Save'));

    expect(await screen.findByText('List')).toBeOnTheScreen();
  });
});

describe('ErrorBoundary', () => {
  it('shows no exception text, and renders its children again on retry', () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    let shouldThrow = true;
    function Content() {
      if (shouldThrow) {
        throw new Error('undefined is not an object');
      }
      return <Text>Content</Text>;
    }
    render(<Content />, { wrapper: ErrorBoundary });
    consoleError.mockRestore();
    expect(screen.getByText('This screen could not be shown.')).toBeOnTheScreen();
    expect(screen.queryByText(/undefined/)).toBeNull();

    shouldThrow = false;
    fireEvent.press(screen.getByText('Try again'));

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});
