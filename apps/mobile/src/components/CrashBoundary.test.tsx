import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '@/test/render';
import { CrashBoundary, Text } from '.';

it('offers another try after a screen throws', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error('Broken');
    return <Text>Mended</Text>;
  }
  renderScreen(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Mended')).toBeOnTheScreen();
});
