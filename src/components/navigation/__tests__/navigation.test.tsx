import { reloadAppAsync } from 'expo';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { FakePushGateway } from '@dev/standIns/reminders';
import { renderApp } from '@dev/testing/renderApp';

import * as clock from '@/lib/clock';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

const goBack = () => act(async () => router.back());

describe('a cold start', () => {
  it('returns to Today from the screen of a link', async () => {
    await renderApp({ url: '/habits' });

    await goBack();

    expect(screen).toHavePathname('/today');
  });

  it("opens Sign in for a visitor's link to a member's screen", async () => {
    await renderApp({ url: '/habits', isSignedIn: false });

    expect(screen).toHavePathname('/sign-in');
  });

  it('opens the screen of the notification that launched the app', async () => {
    const pushGateway = new FakePushGateway();
    pushGateway.tapNotification('/habits');

    await renderApp({ services: { pushGateway } });

    expect(screen).toHavePathname('/habits');
  });
});

describe('a tapped notification', () => {
  it('returns to the screen that was open', async () => {
    const { services } = await renderApp({ url: '/settings' });
    await act(async () => services.pushGateway.tapNotification('/habits'));

    await goBack();

    expect(screen).toHavePathname('/settings');
  });

  it.each(['/food', '/habits', '/settings'])(
    'opens Chat in the existing tabs from %s',
    async (url) => {
      const { services } = await renderApp();
      await act(async () => router.navigate(url));

      await act(async () => services.pushGateway.tapNotification('/chat'));

      expect(screen).toHavePathname('/chat');
      expect(router.canDismiss()).toBe(false);
    },
  );

  it('returns to the logger below another screen without opening a second one', async () => {
    const { services } = await renderApp();
    await act(async () => router.push('/log-workout'));
    await act(async () => router.push('/settings'));
    await act(async () => services.pushGateway.tapNotification('/log-workout'));

    await goBack();

    expect(screen).toHavePathname('/today');
  });

  it.each(['/food', '/habits', '/settings'])('opens a minimized logger from %s', async (url) => {
    const { services } = await renderApp();
    await act(async () => router.navigate(url));

    await act(async () => services.pushGateway.tapNotification('/log-workout'));

    expect(screen).toHavePathname('/log-workout');
    expect(router.canDismiss()).toBe(true);
  });
});

describe('a form with unsaved input', () => {
  async function renderEditedForm({ isDiscardConfirmed }) {
    const { services } = await renderApp();
    services.systemUi.confirmAction = async () => isDiscardConfirmed;
    await act(async () => router.push('/settings/edit-profile'));
    await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Rosa'));
  }

  it('stays open when she keeps editing', async () => {
    await renderEditedForm({ isDiscardConfirmed: false });

    await goBack();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rosa');
  });

  it('closes when she discards', async () => {
    await renderEditedForm({ isDiscardConfirmed: true });

    await goBack();

    expect(screen).toHavePathname('/today');
  });

  it('can be replaced by a screen of another route group', async () => {
    await renderEditedForm({ isDiscardConfirmed: true });

    await act(async () => router.replace('/habits'));

    expect(screen).toHavePathname('/habits');
  });
});

describe('a change of time zone', () => {
  let getDeviceTimezone;

  async function changeTimezone() {
    getDeviceTimezone.mockReturnValue('Antarctica/Troll');
    await act(() => jest.advanceTimersByTimeAsync(15_000));
  }

  beforeEach(() => {
    reloadAppAsync.mockClear();
    getDeviceTimezone = jest.spyOn(clock, 'getDeviceTimezone');
  });
  afterEach(() => getDeviceTimezone.mockRestore());

  it('reloads the JavaScript on a tab', async () => {
    await renderApp();

    await changeTimezone();

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  it('does not reload while a form is open', async () => {
    await renderApp({ url: '/log-weight' });

    await changeTimezone();

    expect(reloadAppAsync).not.toHaveBeenCalled();
  });
});
