import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createStore } from '../adapters/store';
import catalogue from '../assets/venues.json';
import { aReading, at, aVenue } from '../test/support/fixtures';
import { createLocalPush } from '../test/support/localPush';
import { memoryDisk, memoryTray } from '../test/support/memory';
import { App } from './App';

// Here the screens run on React Native's own components, which a browser test never sees.

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();

const UNREACHABLE = { ok: false, problem: 'unreachable' };
const central = (pm25) => aReading(at('15:00'), pm25, { regionId: 'central' });

async function launch(overrides = {}) {
  const clock = { now: () => at('15:20'), utcOffsetMinutes: () => 480, serverOffset: () => 0 };
  const local = {
    clock,
    store: createStore(memoryDisk()),
    vault: createStore(memoryDisk()),
    tray: memoryTray(clock),
  };
  const answers = { air: { ok: true, data: [central(20)] }, catalogue: UNREACHABLE };
  const services = {
    ...local,
    push: createLocalPush(local),
    air: { latest: async () => answers.air, history: async () => answers.air },
    places: {
      catalogue: async () => answers.catalogue,
      covers: async () => ({ ok: true, data: [] }),
      extras: async () => UNREACHABLE,
    },
    system: {
      language: () => 'en',
      onForeground: () => jest.fn(),
      onLink: () => jest.fn(),
      openUrl: jest.fn(async () => true),
    },
    glance: { publish: async () => undefined },
    mayRunInBackground: async () => true,
    ...overrides,
  };
  local.store.write('settings/area', { areaMode: 'gps', regionId: 'central' });
  render(<App services={services} textScale={1} />);
  await screen.findByLabelText('1-hour PM2.5 is 20, Normal');
  return { services, answers };
}

const tap = (name, role = 'button') => act(async () => fireEvent.press(screen.getByRole(role, { name })));
const refreshControl = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1);
const pull = () => act(async () => fireEvent(refreshControl(), 'refresh'));

test('pulling Home spins until the new reading is shown', async () => {
  const { answers } = await launch();
  let answer;
  answers.air = new Promise((resolve) => (answer = resolve));
  await pull();
  expect(refreshControl().props.refreshing).toBe(true);
  await act(async () => answer({ ok: true, data: [central(60)] }));
  expect(screen.getByLabelText('1-hour PM2.5 is 60, Elevated')).toBeOnTheScreen();
  expect(refreshControl().props.refreshing).toBe(false);
});

test('pulling Home offline shows the toast and keeps the reading', async () => {
  const { answers } = await launch();
  answers.air = UNREACHABLE;
  await pull();
  expect(screen.getByText("Couldn't refresh air data")).toBeOnTheScreen();
  expect(screen.getByLabelText('1-hour PM2.5 is 20, Normal')).toBeOnTheScreen();
});

test('pulling Places reloads the air, and takes a catalogue only when it is newer', async () => {
  const { answers } = await launch();
  const offer = (version) => ({ ok: true, data: { ...catalogue, version, venues: [aVenue('New Hall')] } });
  await tap(/^Places$/);
  answers.air = { ok: true, data: [central(60)] };
  answers.catalogue = offer(catalogue.version);
  await pull();
  expect(screen.getByText('Indoors first: the air is Elevated')).toBeOnTheScreen();
  expect(screen.queryByText('New Hall')).toBeNull();

  answers.catalogue = offer(catalogue.version + 1);
  await pull();
  expect(screen.getByText('New Hall')).toBeOnTheScreen();
});

test('on an iPhone, Directions opens Apple Maps', async () => {
  const { services } = await launch();
  await tap(/Bishan-Ang Mo Kio Park/);
  await tap('Directions');
  expect(services.system.openUrl).toHaveBeenCalledWith(
    expect.stringContaining('maps.apple.com/?daddr=Bishan-Ang'),
  );
});

test('a band change fired at the push service appears under recent alerts', async () => {
  const { services } = await launch({ mayRunInBackground: async () => false });
  await tap('Alerts');
  await tap(/Air alerts/, 'switch');
  await act(() => services.push.fire(central(160)));
  expect(screen.getByText('Central reached High')).toBeOnTheScreen();
  expect(screen.getByText('Background checks are off')).toBeOnTheScreen();
});

test('a crash in a screen offers a way back to Home', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await launch({
    TimePicker: () => {
      throw new Error('Broken picker');
    },
  });
  await tap('Alerts');
  await tap(/^Start/);
  await tap('Back to Home');
  expect(screen.getByLabelText('1-hour PM2.5 is 20, Normal')).toBeOnTheScreen();
  logged.mockRestore();
});
