import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQueryClient } from '@tanstack/react-query';
import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { Button } from '../../src/presentation/components/base/Button';
import { Screen } from '../../src/presentation/components/base/Screen';
import { Text } from '../../src/presentation/components/base/Text';
import { useDatabaseQuery } from '../../src/presentation/hooks/useDatabaseQuery';
import { useDiscardGuard } from '../../src/presentation/hooks/useDiscardGuard';
import { useDraft } from '../../src/presentation/hooks/useDraft';
import { usePagedQuery } from '../../src/presentation/hooks/usePagedQuery';
import { reloadQueries } from '../../src/presentation/store/queryClient';
import { createSessionWrapper } from './sessionWrapper';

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
