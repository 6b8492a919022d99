/**
 * The app that index.js registers, against the simulator over real UDP, DTLS and CoAP on loopback.
 * The clock is real too, so every step waits for its result and nothing asserts a duration.
 */
import './support/installNativeModules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { createMusicSource } from '../../dev/audio/synthesizedMusic';
import { createFakeGateway, FAKE_SECURITY_CODE } from '../../dev/fakeGateway';
import { createColorHome } from '../../dev/fakeHomes';
import { startSimulator } from '../../dev/simulator/simulator';
import { secureStorage } from '../secureStorage';
import { emitAudioBuffer, nativeRecorder } from './support/nativeAudio';
import { emitResolvedService, zeroconfModule } from './support/nativeModules';
import { countOpenSockets } from './support/nativeUdp';

const LIGHT_ID = 65537;
const ISSUED_PSK = 'FakePsk000000001';

configure({ asyncUtilTimeout: 60_000 });

// react-native-udp logs each socket's state in development.
const logSpy = jest.spyOn(console, 'log').mockImplementation(() => {});

// index.js registers the app when it loads, so the spy comes first.
const registerComponentSpy = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index');
const [, getRootComponent] = registerComponentSpy.mock.lastCall;
const RootComponent = getRootComponent();

let simulator;
let musicTimer;

async function submitSecurityCode(code) {
  const { gateway, host, port } = simulator;
  render(<RootComponent />);
  await waitFor(() => expect(zeroconfModule.scan).toHaveBeenCalled());
  act(() => emitResolvedService({ name: gateway.id, addresses: [host], port }));
  fireEvent.press(await screen.findByText('TRÅDFRI gateway'));
  fireEvent.changeText(await screen.findByLabelText('Security code'), code);
  fireEvent.press(screen.getByText('Pair'));
}

async function pairGateway() {
  await submitSecurityCode(FAKE_SECURITY_CODE);
  await screen.findByText('Bulb 1');
}

async function startDisco() {
  fireEvent.press(screen.getByRole('tab', { name: 'Disco' }));
  fireEvent.press(await screen.findByText('I understand'));
  fireEvent.press(await screen.findByText('Start disco'));
  await waitFor(() => expect(nativeRecorder.start).toHaveBeenCalled());
}

/** Emits PCM in real time, in the format that the app requested from the recorder. */
function playMusic() {
  const [{ sampleRate, bufferLength }] = nativeRecorder.setOnAudioReady.mock.lastCall;
  const music = createMusicSource({ sampleRate });
  musicTimer = setInterval(
    () => emitAudioBuffer(music.read(bufferLength), sampleRate),
    (1000 * bufferLength) / sampleRate,
  );
}

async function readStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

function waitUntilSocketsClose() {
  return waitFor(() => expect(countOpenSockets()).toBe(0));
}

beforeEach(async () => {
  simulator = await startSimulator({ gateway: createFakeGateway({ home: createColorHome(1) }) });
});

afterEach(async () => {
  clearInterval(musicTimer);
  await waitUntilSocketsClose();
  await simulator.close();
  await AsyncStorage.clear();
});

it('pairs with a discovered gateway and lists its bulbs', async () => {
  await submitSecurityCode(FAKE_SECURITY_CODE);

  expect(await screen.findByText('Bulb 1')).toBeOnTheScreen();
});

it('shows "Code rejected" for a wrong code', async () => {
  await submitSecurityCode('WrongCode1234567');

  expect(await screen.findByText('Code rejected')).toBeOnTheScreen();
});

it('stores the psk only in secure storage, and the code nowhere', async () => {
  await pairGateway();

  const storedText = await readStoredText();
  expect(await secureStorage.readPsk()).toBe(ISSUED_PSK);
  expect(storedText).toContain('127.0.0.1');
  expect(storedText).not.toContain(ISSUED_PSK);
  expect(storedText).not.toContain(FAKE_SECURITY_CODE);
});

it('logs neither the code nor the psk', async () => {
  await pairGateway();

  const loggedText = JSON.stringify(logSpy.mock.calls);
  expect(loggedText).not.toContain(ISSUED_PSK);
  expect(loggedText).not.toContain(FAKE_SECURITY_CODE);
});

it("changes the bulb's color with the recorder's PCM", async () => {
  await pairGateway();
  await startDisco();

  playMusic();

  const shownColors = new Set();
  await waitFor(() => {
    shownColors.add(String(simulator.gateway.getLight(LIGHT_ID).colorXY));
    expect(shownColors.size).toBe(4);
  });
});
