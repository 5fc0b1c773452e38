import { screen } from '@testing-library/react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { COMPOSERS, createFormContent, FORMS_THAT_ASK, FORMS_WITH_DRAFT, openForm } from '@test/app/forms';
import { startApp } from '@test/app/phone';

beforeAll(createFormContent);

/** Android draws edge to edge and iOS never resizes a window, so only these containers keep a field visible. */
async function avoidsKeyboard(fieldLabel: string) {
  const field = await screen.findByLabelText(fieldLabel);
  return [KeyboardAvoidingView, KeyboardAwareScrollView]
    .flatMap((type) => screen.UNSAFE_queryAllByType<object>(type))
    .some((container) => container.findAll((node) => node === field).length > 0);
}

it.each([...FORMS_THAT_ASK, ...FORMS_WITH_DRAFT, ...COMPOSERS])(
  'moves the $form above the keyboard',
  async (formCase) => {
    await openForm(formCase);
    expect(await avoidsKeyboard(formCase.field)).toBe(true);
  },
);

it('moves the sign-in form above the keyboard', async () => {
  await startApp();
  expect(await avoidsKeyboard('University e-mail')).toBe(true);
});
