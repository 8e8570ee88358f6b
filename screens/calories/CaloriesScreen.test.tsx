import { screen } from '@testing-library/react-native';
import {
  fillField,
  flushUpdates,
  press,
  renderApp,
} from '../../test/renderApp';

const RICE = { reserveQty: 20 };
const STEW = { name: 'Gran’s special', unit: 'jar', reserveQty: 10 };
const getButton = name => screen.getByRole('button', { name });

async function openCalories(options) {
  const app = await renderApp(options);
  await press(/^Calories, /);
  return app;
}

test('the strip opens the days now and the days of the finished plan', async () => {
  await renderApp({ items: [RICE] });
  await press('Calories, Would feed 3 people for about 12 days');
  expect(
    screen.getByLabelText('When your plan is complete, 15 days'),
  ).toBeVisible();
});

test('a food that is not counted takes its label’s figure', async () => {
  await openCalories({ items: [RICE, STEW] });
  expect(screen.getByText('Feeds 3 people for at least')).toBeVisible();
  await press('Gran’s special, Add calories');
  await press('Serving', 'radio');
  await fillField('Calories in a serving', '300');
  await fillField('Servings in 1 jar', '4');
  await press('Use this figure');
  expect(screen.getByText('Feeds 3 people for about')).toBeVisible();
  expect(screen.getByText('14 days')).toBeVisible();
});

test('the editor saves a label’s figure in place of the estimate', async () => {
  const app = await renderApp({ items: [RICE] });
  await press(/^Rice, 20 kg in all/);
  await press(/^Edit/);
  await press('Calories, About 3,650 kcal in 1 kg');
  await fillField('Calories in 100 g', '350');
  await press('Use this figure');
  await flushUpdates(400);
  await press('Save');
  expect((await app.readItem('Rice')).calorieLabel).toMatchObject({
    kcal: 350,
    quantity: 100,
    unit: 'g',
  });
});

test('the daily need can be changed', async () => {
  await openCalories({ items: [RICE] });
  await press(/^Daily need/);
  await fillField('Each adult', '1000');
  await press('Save');
  expect(screen.getByText('20 days')).toBeVisible();
});

describe('closing the gap', () => {
  async function openProposal() {
    const app = await renderApp({ items: [RICE] });
    await press(/^Close the gap/);
    await flushUpdates();
    return app;
  }

  test('shows the cost and date, then adds long-term items', async () => {
    const app = await openProposal();
    await press(/^Long-term pasta/, 'checkbox');
    for (const field of screen.getAllByLabelText(/, price per /)) {
      await fillField(field.props['aria-label'], '5');
    }
    expect(screen.getByText(/^About \$\d+ in all$/)).toBeVisible();
    expect(
      screen.getByText(/^Goal date \w+ 2027, at \$20 a week$/),
    ).toBeVisible();
    await press('Add to my plan');
    expect(await app.readItem('Long-term oats')).toMatchObject({
      isLongTerm: true,
      packPrice: 5,
    });
    expect(await app.readItem('Long-term pasta')).toBeUndefined();
  });

  test('asks for missing prices before adding anything', async () => {
    const app = await openProposal();
    await press('Add to my plan');
    expect(screen.getAllByText('Add a price')[0]).toBeVisible();
    expect((await app.readRecords()).items).toHaveLength(1);
  });
});

describe('living on the reserve', () => {
  const prepare = session => session.actions.setLivingOnReserve(true);

  test('puts the days left and the week’s food on the Dashboard', async () => {
    await openCalories({ items: [RICE] });
    await press('Living on the reserve', 'switch');
    await press('Start');
    expect(getButton(/^Food left for about 12 days/)).toBeVisible();
    expect(getButton('Rice, 11.5 kg')).toBeVisible();
  });

  test('does not start while earlier weeks are open', async () => {
    await openCalories({
      items: [RICE],
      prepare: session => session.advanceDays(21),
    });
    await press('Living on the reserve', 'switch');
    expect(screen.getByText('Close your open weeks first')).toBeVisible();
  });

  test('offers a stock count when it is switched off', async () => {
    await renderApp({ items: [RICE], prepare });
    await press('Living on the reserve', 'switch');
    expect(getButton('Count stock')).toBeVisible();
  });

  test('pauses the weekly reminder', async () => {
    const app = await openCalories({
      items: [RICE],
      prepare: session =>
        session.actions.updatePreferences({
          reminder: { weekDay: 6, hour: 9, minute: 0 },
        }),
    });
    const cancelReminder = jest.spyOn(app.services.reminders, 'cancelReminder');
    await press('Living on the reserve', 'switch');
    await press('Start');
    expect(cancelReminder).toHaveBeenCalled();
  });
});
