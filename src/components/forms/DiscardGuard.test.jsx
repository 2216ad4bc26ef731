import { act, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { fillField, pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { useSubmit } from '../../hooks/useSubmit';
import { Screen } from '../Screen';
import { DiscardGuard } from './DiscardGuard';
import { FormTextField } from './FormTextField';
import { SubmitButton } from './SubmitButton';

let finishSaving;

function FormThatStaysOpen() {
  const form = useForm({ defaultValues: { name: '' } });
  const [submit] = useSubmit(
    form,
    () => new Promise(resolve => (finishSaving = resolve)),
  );

  return (
    <Screen>
      <FormTextField form={form} name="name" label="Name" />
      <SubmitButton form={form} label="Save" onPress={submit} />
      <DiscardGuard form={form} />
    </Screen>
  );
}

beforeEach(async () => {
  await renderScreen(FormThatStaysOpen);
  await fillField('Name', 'Maya');
  await pressButton('Save');
  await act(async () => finishSaving());
});

test('Back leaves a saved form', async () => {
  await pressButton('Back');

  expect(screen.getByText('Previous screen')).toBeOnTheScreen();
});

test('Back asks about an edit that follows a save', async () => {
  await fillField('Name', 'Maya Reyes');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
