import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { files } from '../test-utils/fakeFileSystem';
import { launchOperatorSide, press } from '../test-utils/launchApp';
import { FATE } from '../test-utils/network';
import { expectText } from '../test-utils/onScreen';
import { realServerForEachTest } from '../test-utils/realServer';

const server = realServerForEachTest();

async function pick(text, size = text.length) {
  files.set('picked', text);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name: 'club.csv', uri: 'picked', size }] });
  await press('Choose a file');
}

test('a picked file is imported and its copy deleted, and one that is too large is never sent', async () => {
  const { tablet } = await launchOperatorSide(server);
  await press('Members');
  await press('Import');
  await pick('', 11e6);
  expectText(/holds too much/);
  expect(tablet.network.sent('POST /members')).toEqual([]);

  await pick('Inês Simões,2015550101');
  await press('Import 1 member');
  expectText('Inês Simões');
  expect(files.has('picked')).toBe(false);
});

test('an export goes to the share sheet, but a Wi-Fi portal’s page does not', async () => {
  const { club, tablet } = await launchOperatorSide(server);
  await club.addMember();
  await press('Settings');
  await press('Export');
  tablet.network.plan('GET /export', FATE.portal(200));
  await press('Export members');
  await press('Export members');
  expect(shareAsync.mock.calls.map(([uri]) => files.get(uri))).toEqual([
    expect.stringMatching(/^\ufeffFirst name.*\r\nAna,Martins/),
  ]);
});
