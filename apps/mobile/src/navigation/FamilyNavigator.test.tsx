import { chooseRole, createProfile, type Profile } from '@study/shared';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Picker from 'react-native-picker-select';
import { activeProfileOf, useSession } from '@/stores/session';
import { anAccount, aProfile } from '@/test/fixtures';
import { renderApp } from '@/test/render';
import { serve } from '@/test/server';
import { UnreachableError } from '@/lib/api';
import { FamilyNavigator } from './FamilyNavigator';

const press = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));
const activeProfile = () => activeProfileOf(useSession.getState());

function renderParent(profiles: Profile[]) {
  renderApp(<FamilyNavigator />, {
    profile: null,
    account: anAccount({ role: 'parent', profiles }),
  });
}

/** Picks by what the option says, in whichever of the form's pickers has it. */
function choose(...labels: string[]) {
  for (const label of labels) {
    const options = screen
      .UNSAFE_getAllByType(Picker)
      .flatMap((picker) => picker.props.items.map((item: object) => ({ ...item, picker })));
    const { picker, value } = options.find((option) => option.label === label);
    fireEvent(picker, 'valueChange', value);
  }
}

it('leads a new user from their role to a first profile', async () => {
  const account = anAccount({ role: null });
  serve(chooseRole, ({ body }) => ({ ...account, role: body.role }));
  renderApp(<FamilyNavigator />, { profile: null, account });
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  fireEvent.press(screen.getByRole('radio', { name: /I’m a student/ }));
  press('Continue');
  expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
});

it('says what is missing beside each field', async () => {
  renderParent([]);
  press('Start learning');
  await screen.findByText('Choose a board.');
  expect(screen.getAllByRole('alert')).toHaveLength(3);
});

it.each([
  [[], ['maths', 'physics', 'chemistry', 'biology']],
  [['Class 10'], []],
])(
  'stores a stream as the subjects left out, in classes 11 and 12 only',
  async (then, excludedSubjects) => {
    serve(createProfile, ({ body }) => aProfile(body));
    renderParent([]);
    fireEvent.changeText(screen.getByLabelText('Child’s name'), ' Meera ');
    choose('ICSE', 'Class 12 (ISC)', 'Commerce without Maths', ...then);
    press('Start learning');
    await waitFor(() =>
      expect(activeProfile()).toMatchObject({ name: 'Meera', board: 'ICSE', excludedSubjects }),
    );
  },
);

it('retries a failed save as the same profile, with an animal that no sibling has', async () => {
  const create = serve(createProfile, ({ body }) => aProfile(body));
  create.mockRejectedValueOnce(new UnreachableError());
  renderParent([aProfile({ avatar: 'tiger' })]);
  press('Add a child');
  fireEvent.changeText(screen.getByLabelText('Child’s name'), 'Ravi');
  choose('CBSE', 'Kindergarten');
  press('Start learning');
  await screen.findByText(/couldn’t reach the server/);
  press('Start learning');
  await waitFor(() =>
    expect(activeProfile()).toMatchObject({
      id: create.mock.calls[0][0].body.id,
      avatar: 'elephant',
    }),
  );
});

it('asks before Back loses a typed name', async () => {
  renderParent([aProfile()]);
  press('Add a child');
  fireEvent.changeText(screen.getByLabelText('Child’s name'), 'Ravi');
  press('Back');
  await screen.findByText('Leave without saving?');
  press('Leave');
  await waitFor(() => expect(screen.queryByLabelText('Child’s name')).toBeNull());
});

it('opens the child who is tapped, and offers no fifth', async () => {
  renderParent(['Asha', 'Ravi', 'Meera', 'Kabir'].map((name) => aProfile({ name })));
  expect(screen.queryByText('Add a child')).toBeNull();
  press(/Meera/);
  await waitFor(() => expect(activeProfile()?.name).toBe('Meera'));
});
