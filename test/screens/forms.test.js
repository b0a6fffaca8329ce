import {
  defineDateField,
  defineMoneyField,
  defineOptionalField,
  defineTextField,
} from '@hoofspoor/shared/fields.js';
import {
  fireEventAsync,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';
import { Modal } from 'react-native';
import { z } from 'zod';
import {
  DateField,
  FormScreen,
  EditorSheet,
  MoneyField,
  SelectField,
  TextField,
  useSchemaForm,
} from '../../app/src/components/index.js';
import { renderPushedScreen } from '../support/screens/renderPushedScreen.js';

const DISCARD_TITLE = 'Discard your changes?';
const REQUIRED_MESSAGE = 'This is required.';
const HORSE_OPTIONS = [
  'Storm',
  'Bella',
  'Môre',
  'Duke',
  'Ace',
  'Zulu',
  'Pippa',
  'Rooibos',
  'Kalahari',
].map(name => ({ value: name, label: name }));

const schema = z.object({
  name: defineTextField(10),
  feeCents: defineOptionalField(defineMoneyField()),
  dueDate: defineOptionalField(defineDateField()),
  horses: z.array(z.string()).default([]),
});

const pressButton = async name =>
  userEvent.press(await screen.findByRole('button', { name }));
const enterText = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

const renderForm = async ({
  defaultValues = { name: 'Storm' },
  save = jest.fn(),
  isStep = false,
} = {}) => {
  const ExampleScreen = ({ navigation }) => {
    const form = useSchemaForm({
      schema,
      defaultValues,
      onSubmit: async values => {
        await save(values);
        navigation.goBack();
      },
    });
    return (
      <FormScreen
        title="Example"
        form={form}
        onSubmit={isStep ? () => form.validateFields(['name']) : undefined}
        onDelete={() => navigation.goBack()}
      >
        <TextField name="name" label="Name" />
        <MoneyField name="feeCents" label="Fee" />
        <DateField name="dueDate" label="Due" isOptional />
        <SelectField
          name="horses"
          label="Horses"
          options={HORSE_OPTIONS}
          isMultiple
        />
      </FormScreen>
    );
  };
  return { save, ...(await renderPushedScreen(ExampleScreen)) };
};

describe('validation', () => {
  test('an invalid value shows its error and is not saved', async () => {
    const { save } = await renderForm();
    await enterText('Name', 'Kalahari Moonlight');
    await pressButton('Save');
    expect(
      await screen.findByText('Use 10 characters or fewer.'),
    ).toBeVisible();
    expect(save).not.toHaveBeenCalled();
  });

  test('an error from validateFields clears once the value is valid', async () => {
    await renderForm({ defaultValues: {}, isStep: true });
    await pressButton('Save');
    await screen.findByText(REQUIRED_MESSAGE);
    await enterText('Name', 'Storm');
    expect(screen.queryByText(REQUIRED_MESSAGE)).toBeNull();
  });
});

describe('submission', () => {
  test.each([
    ['a mounted field', { fields: { name: 'too_long:3' } }, /3 characters/],
    ['an absent field', { fields: { ownerId: 'forbidden' } }, /permission/],
    ['the whole form', { code: 'offline' }, /needs signal/],
  ])('a thrown error for %s is shown once', async (_, error, expected) => {
    await renderForm({ save: jest.fn().mockRejectedValue(error) });
    await pressButton('Save');
    expect(await screen.findAllByText(expected)).toHaveLength(1);
  });

  test('a retry after a failure saves the typed text', async () => {
    const { save } = await renderForm({
      save: jest.fn().mockRejectedValueOnce({ code: 'offline' }),
    });
    await enterText('Name', 'Bella');
    await pressButton('Save');
    await pressButton('Save');
    expect(save.mock.calls[1][0].name).toBe('Bella');
  });

  test('an error without a code goes to crash reports', async () => {
    const error = new TypeError('horse is undefined');
    const { services } = await renderForm({
      save: jest.fn().mockRejectedValue(error),
    });
    await pressButton('Save');
    expect(services.crashReports.recordError).toHaveBeenCalledWith(error);
  });

  test('a second press during a save is ignored', async () => {
    const { save } = await renderForm({
      save: jest.fn(() => new Promise(() => {})),
    });
    await pressButton('Save');
    await pressButton('Save');
    expect(save).toHaveBeenCalledTimes(1);
  });
});

describe('leaving', () => {
  test('an untouched form closes without confirmation', async () => {
    await renderForm();
    await pressButton('Back');
    expect(await screen.findByText('Home')).toBeVisible();
  });

  test('Keep editing preserves the typed text', async () => {
    await renderForm();
    await enterText('Fee', '250');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Fee')).toHaveDisplayValue('250');
  });

  test('Discard closes a changed form', async () => {
    await renderForm();
    await enterText('Name', 'Bella');
    await pressButton('Back');
    await pressButton('Discard');
    expect(await screen.findByText('Home')).toBeVisible();
  });

  test.each(['Save', 'Delete'])(
    '%s closes a changed form without confirmation',
    async label => {
      await renderForm();
      await enterText('Name', 'Bella');
      await pressButton(label);
      expect(await screen.findByText('Home')).toBeVisible();
    },
  );

  test('a changed FormSheet asks for confirmation inside its own Modal', async () => {
    const ExampleSheet = () => {
      const form = useSchemaForm({ schema, onSubmit: jest.fn() });
      return (
        <EditorSheet title="Example" form={form} onClose={jest.fn()}>
          <TextField name="name" label="Name" />
        </EditorSheet>
      );
    };
    await renderPushedScreen(ExampleSheet);
    await enterText('Name', 'Bella');
    await pressButton('Close');
    expect(
      within(screen.UNSAFE_getByType(Modal)).getByText(DISCARD_TITLE),
    ).toBeOnTheScreen();
  });
});

describe('fields', () => {
  test('MoneyField shows default cents as rand', async () => {
    await renderForm({ defaultValues: { feeCents: 125050 } });
    expect(screen.getByLabelText('Fee')).toHaveDisplayValue('1250.50');
  });

  test('MoneyField saves typed rand as cents', async () => {
    const { save } = await renderForm();
    await enterText('Fee', '1 000,50');
    await pressButton('Save');
    expect(save.mock.calls[0][0].feeCents).toBe(100050);
  });

  test('DateField saves the picked local date', async () => {
    const { save } = await renderForm();
    await pressButton('Due: Choose date');
    await fireEventAsync(
      screen.getByTestId('date-time-picker'),
      'confirm',
      new Date(2027, 0, 8, 0, 30),
    );
    await pressButton('Save');
    expect(save.mock.calls[0][0].dueDate).toBe('2027-01-08');
  });

  test('a cleared DateField saves null', async () => {
    const { save } = await renderForm({
      defaultValues: { name: 'Storm', dueDate: '2027-01-08' },
    });
    await pressButton('Clear Due');
    await pressButton('Save');
    expect(save.mock.calls[0][0].dueDate).toBeNull();
  });

  test('SelectField search ignores accents and case', async () => {
    await renderForm();
    await pressButton('Horses: Choose');
    await enterText('Search', 'MORE');
    expect(screen.getByRole('checkbox')).toHaveTextContent('Môre');
  });

  test('Select all selects only the options that match the search', async () => {
    const { save } = await renderForm();
    await pressButton('Horses: Choose');
    await enterText('Search', 'la');
    await userEvent.press(screen.getByRole('checkbox', { name: 'Select all' }));
    await pressButton('Done');
    await pressButton('Save');
    expect(save.mock.calls[0][0].horses).toEqual(['Bella', 'Kalahari']);
  });
});
