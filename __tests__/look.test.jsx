import { screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { palettesOf } from '../constants/tokens';
import { sampleLogo } from '../server/test/support/images.js';
import { soundsPlayed } from '../test-utils/fakeAudio';
import { enterNumber, tryPin } from '../test-utils/kioskSteps';
import { button, launchApp, launchKiosk, press, typeOnPad, wait } from '../test-utils/launchApp';
import { FATE } from '../test-utils/network';
import { expectNoText, expectText } from '../test-utils/onScreen';
import { realServerForEachTest } from '../test-utils/realServer';
import { PIN } from '../test-utils/sampleClub';
import { playAppState } from '../test-utils/systemEvents';
import { SECOND, sleep } from '../test-utils/virtualTime';

const server = realServerForEachTest();
let club, tablet, appBecomes;
beforeEach(async () => {
  appBecomes = playAppState();
  ({ club, tablet } = await launchKiosk(server));
});

const shownLogo = () =>
  screen.queryByTestId('logo', { includeHiddenElements: true })?.props.children.props.source.uri;

const uriOf = (bytes) => `data:image/png;base64,${bytes.toString('base64')}`;

test('a running kiosk follows the club’s look, and keeps it offline and after a restart', async () => {
  await club.ask('PUT', '/club/logo', sampleLogo());
  await club.ask('PUT', '/club', {
    accent: 'blue',
    theme: 'dark',
    language: 'es',
    notice: 'Cerrado el lunes',
  });
  tablet.network.plan('GET /club/logo', FATE.noNetwork);
  await wait(40 * SECOND);
  expect(tablet.network.sent('GET /club/logo')).toHaveLength(2);

  tablet.network.fail();
  await launchApp(tablet);
  ['Cerrado el lunes', 'Kiosco sin conexión'].forEach(expectText);
  expect(button('Entrar')).toHaveStyle({ backgroundColor: palettesOf('blue').dark.fill });
  expect(shownLogo()).toBe(uriOf(sampleLogo()));

  await club.ask('DELETE', '/club/logo');
  tablet.network.recover();
  await wait(11 * SECOND);
  expect(shownLogo()).toBeUndefined();
  expect(tablet.storage['club-kiosk.logo']).not.toContain('base64');
});

test('success and refusal sound different, "already checked in" is silent, and the club can turn sound off', async () => {
  const [ana, bea] = [await club.addMember(), await club.addMember()];
  const lapsed = await club.addMember({ visitsRemaining: 0 });
  for (const member of [ana, ana, lapsed, { phoneE164: '+12015550188' }]) {
    await enterNumber(member);
    await wait(31 * SECOND);
  }
  await club.ask('PUT', '/club', { sound: false });
  await wait(11 * SECOND);
  await enterNumber(bea);
  await wait(SECOND);
  expect(soundsPlayed()).toEqual(['success', 'refusal', 'refusal']);
});

test('dates and times follow the club’s country, and a name in another script is bold', async () => {
  await club.ask('PUT', '/club', { region: 'GB', timeZone: 'Europe/London' });
  const phoneE164 = '+447400123456';
  await club.addMember({ firstName: 'Иван', phoneE164, expiresOn: '2027-02-05' });
  await wait(11 * SECOND);
  expectText('15:00');
  await press('Sign In');
  await wait(SECOND);
  await typeOnPad(phoneE164);
  await press('Submit');
  expectText('Expires 5 February 2027');
  expect(screen.getByText('Welcome, Иван')).toHaveStyle({ fontWeight: '700' });
});

test('a picked photo is shrunk until it fits, and the picker does not lock the kiosk', async () => {
  await tryPin(PIN);
  await press('Settings');
  await press('Kiosk look');
  const assets = [{ uri: 'file:///photo.png', mimeType: 'image/png' }];
  launchImageLibraryAsync.mockImplementationOnce(() => sleep(SECOND).then(() => ({ assets })));
  const bytesAt = (width) => (width > 512 ? Buffer.alloc(400_000) : sampleLogo(width, 8));
  const imageOf = ({ width }) => ({
    resize: imageOf,
    renderAsync: async () => ({
      width,
      height: 8,
      saveAsync: async () => ({ width, height: 8, base64: bytesAt(width).toString('base64') }),
    }),
  });
  ImageManipulator.manipulate.mockImplementation(() => imageOf({ width: 4000 }));
  await press('Choose a logo');
  await appBecomes('background');
  await appBecomes('active');
  await wait(SECOND);
  expect(shownLogo()).toBe(uriOf(bytesAt(512)));
  await press('Save');
  expect((await club.ask('GET', '/club/logo?json=true')).base64).toBe(
    bytesAt(512).toString('base64'),
  );
});

test('the operator’s language is this device’s own, outlasts a restart, and covers failures', async () => {
  await tryPin(PIN);
  await press('Settings');
  await press('Português');
  await launchApp(tablet);
  await tryPin(PIN);
  await press('Configurações');
  tablet.network.fail(FATE.badGateway);
  await press('Salvar');
  await wait(11 * SECOND);
  [
    'Não foi salvo. Algo deu errado. Tente de novo em instantes.',
    'Sem conexão com o servidor',
  ].forEach(expectText);
  expectNoText(/Quiosque sem conexão|fale com a equipe/);
});
