import { act, screen, waitFor } from '@testing-library/react-native';
import type { Language } from '@tickover/domain';
import type { i18n as I18n } from 'i18next';

import { createI18n, loadLanguage, resolveLanguage } from '@/config/i18n';
import { buildTask } from '@/test/builders/rows';
import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { flushUpdates, pressControl, renderApp } from '@/test/render-app';
import { createFormatters, type Formatters } from '@/utils/formatters';

const TODAY = '2027-01-12';
const rent = buildTask({ description: 'Pay rent', dueDate: '2027-01-13' });

function setDeviceLanguage(services: FakeServices, languageTag: string): FakeServices {
  const locale = { ...services.getDeviceLocale(), languageTags: [languageTag] };
  services.getDeviceLocale = () => locale;
  return services;
}

async function createI18nFor(language: Language): Promise<I18n> {
  const i18n = createI18n();
  await loadLanguage(i18n, language);
  await i18n.changeLanguage(language);
  return i18n;
}

async function createFormattersFor(language: Language): Promise<Formatters> {
  const { t } = await createI18nFor(language);
  return createFormatters({ t, language, today: TODAY, uses24HourClock: true });
}

describe('resolveLanguage', () => {
  test('returns the first device language that is translated', () => {
    expect(resolveLanguage('system', ['de-CH', 'it-CH', 'fr-CH'])).toBe('it');
  });

  test('returns English when no device language is translated', () => {
    expect(resolveLanguage('system', ['de-DE', 'ja'])).toBe('en');
  });
});

describe('the app', () => {
  test('starts in the device language', async () => {
    await renderApp({ tasks: [rent], services: setDeviceLanguage(createFakeServices(), 'es-MX') });

    expect(screen.getByRole('heading', { name: 'martes, 12 de enero de 2027' })).toBeOnTheScreen();
    expect(screen.getByText('Mañana')).toBeOnTheScreen();
  });

  test('follows a new device language when it returns to the foreground', async () => {
    const { services } = await renderApp();

    setDeviceLanguage(services, 'it-IT');
    act(() => services.appLifecycle.setActive(true));

    expect(await screen.findByRole('tab', { name: 'Impostazioni' })).toBeOnTheScreen();
  });

  test('prefers the stored language to the device language', async () => {
    const services = setDeviceLanguage(createFakeServices(), 'es-ES');

    await renderApp({ services, settings: { language: 'fr' } });

    expect(screen.getByRole('tab', { name: 'Réglages' })).toBeOnTheScreen();
  });

  test('translates the mounted screens when a language is chosen in Appearance', async () => {
    const { stores } = await renderApp({ tasks: [rent] });
    await pressControl('Calendar', 'tab');
    await screen.findByText('January 2027');
    await pressControl('Settings', 'tab');
    await pressControl(/^Appearance/);

    await pressControl('Français', 'radio');
    await act(() => stores.reminderStore.getState().refreshNotifications());

    expect(await screen.findByRole('heading', { name: 'Apparence' })).toBeOnTheScreen();
    await pressControl('Calendrier', 'tab');
    expect(screen.getByText('Janvier 2027')).toBeOnTheScreen();
    await pressControl('Liste', 'tab');
    expect(screen.getByRole('button', { name: /^Pay rent, pour le mer\. 13/ })).toBeOnTheScreen();
  });

  test('shows the reminder time on a 12-hour clock when the device uses one', async () => {
    const services = createFakeServices();
    const locale = { ...services.getDeviceLocale(), uses24HourClock: false };
    services.getDeviceLocale = () => locale;
    await renderApp({ services, settings: { reminderTime: '18:30' } });

    await pressControl('Settings', 'tab');

    expect(screen.getByRole('button', { name: 'Reminder time, 6:30 PM' })).toBeOnTheScreen();
  });

  test('reschedules a pending notification in the chosen language', async () => {
    const { services, stores } = await renderApp({ tasks: [rent], now: `${TODAY}T08:00` });
    const getBody = (): string | undefined => services.notifier.pending.get(rent.id)?.text.body;
    await waitFor(() => expect(getBody()).toBe('Due tomorrow'));

    await act(() => stores.settingsStore.getState().updateSettings({ language: 'it' }));
    await flushUpdates();

    await waitFor(() => expect(getBody()).toBe('In scadenza domani'));
  });
});

describe('formatDate', () => {
  test.each([
    ['en', 'Monday 1 February 2027'],
    ['es', 'lunes, 1 de febrero de 2027'],
    ['fr', 'lundi 1er février 2027'],
    ['it', 'lunedì 1 febbraio 2027'],
  ] as const)('uses the pattern and names of %s', async (language, expectedText) => {
    const { formatDate } = await createFormattersFor(language);

    expect(formatDate('2027-02-01', 'longWeekdayDateYear')).toBe(expectedText);
  });

  test('uses a French ordinal for the first day only', async () => {
    const { formatDate } = await createFormattersFor('fr');

    expect(formatDate('2027-02-02', 'date')).toBe('2 févr.');
  });
});

describe('plurals on an engine with no Intl.PluralRules, like Hermes', () => {
  const engineDescriptors = Object.getOwnPropertyDescriptors(Intl);

  beforeAll(() => {
    Reflect.deleteProperty(Intl, 'PluralRules');
    jest.isolateModules(() => jest.requireActual('@/config/i18n'));
  });

  afterAll(() => Object.defineProperties(Intl, engineDescriptors));

  test.each([
    ['fr', 0, '0 tâche'],
    ['es', 0, '0 tareas'],
    ['es', 50_000, '50.000 tareas'],
  ] as const)('%s writes a count of %d as "%s"', async (language, count, expectedText) => {
    const { t } = await createI18nFor(language);

    expect(t('common.taskCount', { count })).toBe(expectedText);
  });
});
