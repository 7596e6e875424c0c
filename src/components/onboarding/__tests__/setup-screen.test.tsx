import { screen } from '@testing-library/react-native';

import {
  enterText,
  pickDateTime,
  pressButtons,
  pressControl,
  renderApp,
} from '@test/render-app';

async function completeFirstStep() {
  const device = await renderApp();
  await pressButtons('I understand', 'tirzepatide');
  await enterText('Dose', '2,5');
  await pressButtons('Continue');
  return device;
}

test('a deep link before setup lands on the welcome screen', async () => {
  await renderApp({ url: '/log-shot' });

  expect(screen.getByRole('button', { name: 'I understand' })).toBeVisible();
});

test('an empty first step shows both reasons', async () => {
  await renderApp();
  await pressButtons('I understand', 'Continue');

  expect(screen.getByText('Enter the name of your medicine.')).toBeVisible();
  expect(screen.getByText('Enter the dose in mg.')).toBeVisible();
});

test('the weekday starts on today', async () => {
  await completeFirstStep();

  expect(screen.getByRole('button', { name: 'Thursday' })).toBeSelected();
});

test('going back keeps what was typed', async () => {
  await completeFirstStep();
  await pressButtons('Go back');

  expect(screen.getByLabelText('Dose')).toHaveDisplayValue('2,5');
});

test('the start weight and the last shot are saved', async () => {
  const device = await completeFirstStep();
  await pressButtons('Continue');
  await enterText('Weight', '93,5');
  await pressControl('checkbox', 'Add your last shot');
  await pickDateTime('When', '2026-12-31T20:00');
  await pressButtons('Continue');

  expect(await device.storage.load()).toMatchObject({
    weights: [{ kg: 93.5 }],
    shots: [
      {
        localDate: '2026-12-31',
        medName: 'tirzepatide',
        doseMcg: 2500,
        siteId: null,
      },
    ],
    regimens: [{ startedOn: '2026-12-31' }],
  });
});
