import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../fakeServices';
import {
  advanceTime,
  launchApp,
  pressButton,
  relaunchApp,
  resizeWindow,
  selectOption
} from '../../support/app';
import { WINDOW_SIZES } from '../../support/device';
import { buyPro, createProServices, navigateToProScreen } from '../../support/pro';

const FREE_STATUS = 'You’re on the free plan';
const YEARLY_STATUS = 'You have Pro · Yearly';

async function openProScreen(services = createFakeServices()) {
  await launchApp(services);
  await navigateToProScreen();
  return services;
}

describe('the offers', () => {
  test('show the four prices of the store', async () => {
    await openProScreen();

    expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Weekly, $0.99 a\u00a0week',
      'Monthly, $2.99 a\u00a0month',
      'Yearly, $9.99 a\u00a0year',
      'Lifetime, $19.99 once'
    ]);
  });

  test('state the renewal terms of the selected plan', async () => {
    await openProScreen();

    await selectOption('Weekly, $0.99 a week');

    expect(screen.getByText(/^Renews each week until you cancel/)).toBeOnTheScreen();
  });

  test('keep the selection when the device rotates', async () => {
    await openProScreen();
    await selectOption('Lifetime, $19.99 once');

    await resizeWindow(WINDOW_SIZES.phoneLandscape);

    expect(screen.getByRole('radio', { name: 'Lifetime, $19.99 once' })).toBeChecked();
  });

  test('preselect the first plan when the store sells no yearly plan', async () => {
    const services = createFakeServices();
    services.billing.getOffers = async () => [{ productType: 'monthly', price: '2,99 €' }];

    await openProScreen(services);

    expect(screen.getByRole('button', { name: 'Continue · 2,99 € a month' })).toBeEnabled();
  });

  test('cannot be bought while they load', async () => {
    const services = createFakeServices();
    services.billing.setDelay(1000);

    await openProScreen(services);

    expect(screen.getByText('Getting prices…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('time out after 15 s', async () => {
    const services = createFakeServices();
    services.billing.setDelay(60000);
    await openProScreen(services);

    await advanceTime(14999);
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
    await advanceTime(1);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('load on "Try again" after the store was unreachable', async () => {
    const services = createFakeServices();
    services.billing.setReachable(false);
    await openProScreen(services);
    expect(screen.getByText('Can’t reach the store')).toBeOnTheScreen();

    services.billing.setReachable(true);
    await pressButton('Try again');

    expect(screen.getAllByRole('radio')).toHaveLength(4);
  });
});

describe('a purchase', () => {
  test('unlocks the selected plan and returns to the previous screen', async () => {
    await openProScreen();

    await selectOption('Lifetime, $19.99 once');
    await pressButton('Continue · $19.99 once');

    expect(screen.getByRole('button', { name: /You have Pro · Lifetime/ })).toBeOnTheScreen();
  });

  test('is not sent again by a second tap', async () => {
    const { billing } = await openProScreen();
    const purchaseSpy = jest.spyOn(billing, 'purchase');
    billing.setDelay(1000);

    await buyPro();
    await pressButton('Waiting for the store…');

    expect(purchaseSpy).toHaveBeenCalledTimes(1);
  });

  test('shows no error when it is cancelled', async () => {
    const { billing } = await openProScreen();
    billing.setNextResult('cancelled');

    await buyPro();

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: 'Continue · $9.99 a year' })).toBeEnabled();
  });

  test.each([
    ['error', /The store turned this down/],
    ['pending', /Your purchase needs approval/],
    ['suspended', /Your subscription is paused/]
  ])('explains the result "%s"', async (result, expectedMessage) => {
    const { billing } = await openProScreen();
    billing.setNextResult(result);

    await buyPro();
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test.each(['error', 'pending', 'suspended'])('keeps the free tier after "%s"', async (result) => {
    const { billing } = await openProScreen();
    billing.setNextResult(result);

    await buyPro();
    await pressButton('Close');

    expect(screen.getByText(FREE_STATUS)).toBeOnTheScreen();
  });

  test('succeeds on "Try again" after the store was unreachable', async () => {
    const { billing } = await openProScreen();
    billing.setReachable(false);
    await buyPro();

    billing.setReachable(true);
    await pressButton('Try again');

    expect(screen.getByText(YEARLY_STATUS)).toBeOnTheScreen();
  });
});

describe('a purchase that is pending approval', () => {
  async function startPendingPurchase() {
    const services = await openProScreen();
    services.billing.setNextResult('pending');
    await buyPro();
    return services;
  }

  test('still blocks the other plans after a relaunch', async () => {
    await relaunchApp(await startPendingPurchase());

    await navigateToProScreen();

    expect(screen.getByRole('radio', { name: 'Lifetime, $19.99 once' })).toBeDisabled();
  });

  test('can be requested again, since a refusal is never reported', async () => {
    await startPendingPurchase();

    await pressButton('Ask again · $9.99 a year');

    expect(screen.getByText(YEARLY_STATUS)).toBeOnTheScreen();
  });

  test('unlocks Pro when it is approved', async () => {
    const { billing } = await startPendingPurchase();

    await act(async () => billing.setOwnedProduct('yearly'));

    expect(screen.getByText(YEARLY_STATUS)).toBeOnTheScreen();
  });
});

describe('a purchase that takes 20 s', () => {
  async function advanceToTimeout(result) {
    const { billing } = await openProScreen();
    billing.setDelay(20000);
    billing.setNextResult(result);
    await buyPro();
    await advanceTime(15000);
  }

  test('shows "Try again" after 15 s', async () => {
    await advanceToTimeout('success');

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('keeps the selected offer after the timeout', async () => {
    await advanceToTimeout('success');

    expect(screen.getByRole('radio', { name: 'Yearly, $9.99 a year' })).toBeChecked();
  });

  test('still unlocks Pro', async () => {
    await advanceToTimeout('success');

    await advanceTime(5000);

    expect(screen.getByText(YEARLY_STATUS)).toBeOnTheScreen();
  });

  test('still unlocks Pro after the screen was closed', async () => {
    await advanceToTimeout('success');
    await pressButton('Close');

    await advanceTime(5000);

    expect(screen.getByText(YEARLY_STATUS)).toBeOnTheScreen();
  });

  test('removes the timeout message when it is cancelled', async () => {
    await advanceToTimeout('cancelled');

    await advanceTime(5000);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('does not report its failure over a newer attempt', async () => {
    await advanceToTimeout('error');
    await pressButton('Try again');

    await advanceTime(5000);

    expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeBusy();
  });
});

describe('"Restore"', () => {
  test('says when there is nothing to restore', async () => {
    await openProScreen();

    await pressButton('Restore');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Nothing to restore/);
  });

  test('is what "Try again" repeats after a failed restore', async () => {
    const { billing } = await openProScreen();
    billing.setNextResult('error');
    await pressButton('Restore');

    await pressButton('Try again');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Nothing to restore/);
  });
});

describe('a Pro user', () => {
  function openAsSubscriber() {
    const services = createFakeServices();
    services.billing.setOwnedProduct('monthly');
    return openProScreen(services);
  }

  test('is offered no second plan', async () => {
    await openAsSubscriber();

    expect(screen.getByRole('heading', { name: 'You have Pro · Monthly' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('manages a subscription in the store', async () => {
    const { links } = await openAsSubscriber();

    await pressButton('Manage subscription');

    expect(links.openUrl).toHaveBeenCalledWith('https://store.example/subscriptions');
  });

  test('is told where to look when the store link does not open', async () => {
    const { links } = await openAsSubscriber();
    links.openUrl.mockRejectedValue(new Error('No handler for the URL'));

    await pressButton('Manage subscription');

    expect(screen.getByText(/Look under Subscriptions/)).toBeOnTheScreen();
  });

  test('has no subscription to manage on the lifetime plan', async () => {
    await openProScreen(createProServices());

    expect(screen.getByText('One payment. Nothing renews.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Manage subscription' })).toBeNull();
  });
});

test.each([
  ['Terms of use', 'Cancelling'],
  ['Privacy policy', 'Microphone']
])('"%s" opens inside the app', async (linkName, expectedHeading) => {
  await openProScreen();

  await pressButton(linkName);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
