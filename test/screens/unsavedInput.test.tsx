import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField } from '@test/app/actions';
import { pressBackButton } from '@test/app/backButton';
import {
  createFormContent,
  FORMS_THAT_ASK,
  FORMS_WITH_DRAFT,
  openForm,
  pressFormButtons,
  type FormCase,
} from '@test/app/forms';

const TYPED_TEXT = 'Not saved yet';
const DISCARD_QUESTION = 'Discard changes?';

beforeAll(createFormContent);

async function startTyping(formCase: FormCase) {
  await openForm(formCase);
  await fillField(formCase.field, TYPED_TEXT);
}

describe('the back button', () => {
  it.each(FORMS_THAT_ASK)('asks before it discards the $form', async (formCase) => {
    await startTyping(formCase);
    pressBackButton();
    expect(await screen.findByText(DISCARD_QUESTION)).toBeOnTheScreen();
  });

  it.each(FORMS_WITH_DRAFT)('keeps the text of the $form', async (formCase) => {
    await startTyping(formCase);
    pressBackButton();
    await waitFor(() => expect(screen.queryByLabelText(formCase.field)).not.toBeOnTheScreen());
    await pressFormButtons(formCase);
    expect(await screen.findByLabelText(formCase.field)).toHaveDisplayValue(TYPED_TEXT);
  });
});

it('asks when the iOS back gesture leaves a changed form', async () => {
  await startTyping(FORMS_THAT_ASK[0]!);
  const [guardedScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
  fireEvent(guardedScreen!, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
  expect(await screen.findByText(DISCARD_QUESTION)).toBeOnTheScreen();
});
