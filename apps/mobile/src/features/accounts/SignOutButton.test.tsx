import { EMPTY_PROGRESS, getProgress, syncOutbox } from '@study/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import { enqueue } from '@/features/sync';
import { newId } from '@/lib/ids';
import { aProfile } from '@/test/fixtures';
import { renderScreen } from '@/test/render';
import { serve } from '@/test/server';
import { SignOutButton } from './SignOutButton';

async function signOutWithUnsentWork() {
  const profile = aProfile();
  renderScreen(<SignOutButton />, { profile });
  const sitting = { sessionId: newId(), day: '2027-01-06', block: 'read', seconds: 60 } as const;
  await enqueue(profile.id, { kind: 'studyTime', ...sitting });
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
}

test('unsent work is sent before signing out', async () => {
  const sync = serve(syncOutbox, () => ({ refused: [] }));
  serve(getProgress, () => EMPTY_PROGRESS);
  await signOutWithUnsentWork();
  expect(await screen.findByText(/Progress stays in the account/)).toBeTruthy();
  expect(sync).toHaveBeenCalledTimes(1);
});

test('work that cannot be sent is not discarded without a warning', async () => {
  await signOutWithUnsentWork();
  expect(await screen.findByText(/has not reached the server/)).toBeTruthy();
});
