import { act, fireEvent, screen } from '@testing-library/react-native';
import { noteNetworkLost, noteServerAnswered } from '@/lib/connection';
import { ApiError, UnreachableError } from '@/lib/errors';
import { aProfile } from '@/test/fixtures';
import { renderScreen } from '@/test/render';
import { Button, Dialog, Loaded, Screen, Sheet, Text } from '.';

function renderLoaded(query: { data?: string; error?: Error }) {
  const refetch = jest.fn();
  renderScreen(
    <Loaded query={{ data: query.data, error: query.error, refetch }}>
      {(data) => <Text>{data}</Text>}
    </Loaded>,
  );
  return refetch;
}

describe('Loaded', () => {
  it('shows a skeleton until the first answer', () => {
    renderLoaded({});
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('keeps the content when a refresh fails', () => {
    renderLoaded({ data: 'Fractions', error: new UnreachableError() });
    expect(screen.getByText('Fractions')).toBeOnTheScreen();
  });

  it('gives the server’s reason for a refusal', () => {
    renderLoaded({ error: new ApiError('NOT_FOUND', 'That topic was removed.') });
    expect(screen.getByText('That topic was removed.')).toBeOnTheScreen();
  });

  it('offers a retry when there is no connection and no copy', () => {
    const refetch = renderLoaded({ error: new UnreachableError() });
    expect(screen.getByText('This needs a connection')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(refetch).toHaveBeenCalledTimes(1);
  });
});

it('shows the offline banner until the server answers', () => {
  renderScreen(<Screen title="Subjects" />);
  act(noteNetworkLost);
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  act(noteServerAnswered);
  expect(screen.queryByText(/You’re offline/)).toBeNull();
});

it.each([
  ['KG', 64],
  ['10', 48],
] as const)('makes a small button in class %s %i high', (classLevel, minHeight) => {
  renderScreen(<Button small label="Go" onPress={jest.fn()} />, {
    profile: aProfile({ classLevel }),
  });
  expect(screen.getByRole('button')).toHaveStyle({ minHeight });
});

it('ignores a second tap on a busy button', () => {
  const onPress = jest.fn();
  renderScreen(<Button busy label="Save" onPress={onPress} />);
  fireEvent.press(screen.getByText('Save'));
  expect(onPress).not.toHaveBeenCalled();
});

it('lets a dialog be confirmed or dismissed', async () => {
  const [onPress, onDismiss] = [jest.fn(), jest.fn()];
  renderScreen(
    <Dialog visible title="Leave?" confirm={{ label: 'Leave', onPress }} onDismiss={onDismiss} />,
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Leave' }));
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  expect([onPress, onDismiss].map(({ mock }) => mock.calls.length)).toEqual([1, 1]);
});

it('closes a sheet from its button', () => {
  const onClose = jest.fn();
  renderScreen(
    <Sheet visible title="Speed" onClose={onClose}>
      <Text>1.5×</Text>
    </Sheet>,
  );
  expect(screen.getByText('1.5×')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(onClose).toHaveBeenCalled();
});
