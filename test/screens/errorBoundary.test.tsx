import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from '../../src/presentation/components/base/Text';
import { ErrorBoundary } from '../../src/presentation/screens/startup/ErrorBoundary';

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
