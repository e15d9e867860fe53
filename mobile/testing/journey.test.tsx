import { randomUUID } from 'node:crypto';
import { aPeriod, FakeApi, NOW } from '@cbhi/domain/testing';
import { launchCameraAsync } from 'expo-image-picker';
import { act, screen, within } from 'expo-router/testing-library';
import { requestAuthorization } from '@/platform/signIn';
import { createApiClient } from '@/services/api/officer';
import { saveDraft } from '@/services/database/drafts';
import { searchHouseholds } from '@/services/queries/search';
import { useSession } from '@/stores/session';
import { killApp, launchApp, press, pressSystemBack, settle, type } from './jest/app';
import { setOnline, wipeDevice } from './jest/device';
import { Phone } from './phone';

jest.mock('@/services/api/officer', () => ({ createApiClient: jest.fn() }));
jest.mock('@/platform/signIn', () => ({ requestAuthorization: jest.fn() }));

const PERIOD = aPeriod({ id: randomUUID(), schemeId: randomUUID() });
const KEBELE = {
  id: randomUUID(),
  schemeId: PERIOD.schemeId,
  code: 'W01',
  name: 'Woreta 01',
  woreda: 'Fogera',
  zone: 'South Gondar',
  region: 'Amhara',
};
const HEAD = { name: 'Abebe Kebede Alemu', year: '1975' };
const SPOUSE = { name: 'Almaz Tesfaye Bekele', year: '1980', as: 'Spouse' };
const SON = { name: 'Dawit Abebe Kebede', year: '2005', as: 'Son' };
const DAUGHTER = { name: 'Hana Abebe Kebede', year: '2010', as: 'Daughter' };

const anOfficer = () => ({
  id: randomUUID(),
  displayName: 'Tigist Haile',
  role: 'officer',
  language: 'en',
  kebeleIds: [KEBELE.id],
});

let api;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  wipeDevice();
  api = new FakeApi({
    kebeles: [KEBELE],
    periods: [PERIOD],
    now: () => Date.now(),
    wait: async () => {},
  });
  createApiClient.mockReturnValue(api);
  requestAuthorization.mockImplementation(async () => api.authorize(anOfficer()));
  await launchApp();
  await press('Sign in');
  expect(screen.getByText(KEBELE.name)).toBeOnTheScreen();
});

afterEach(killApp);

async function connect(online) {
  act(() => setOnline(online));
  await settle();
}

async function enterPerson({ name, year }) {
  await type('Full name', name);
  await type('Day', '12');
  await type('Month', '03');
  await type('Year', year);
}

async function enterFamily() {
  await press(/New household/);
  await enterPerson(HEAD);
  await press('Male', 'radio');
  await type('Village or gote', 'Gote 1');
  await press('Next');
  for (const dependent of [SPOUSE, SON, DAUGHTER]) {
    await press(`Add: ${dependent.as}`);
    await enterPerson(dependent);
  }
}

async function payAndConfirm() {
  await press('Next');
  await press('Paying', 'radio');
  await press('Next');
  await type('Receipt number', 'R-1001');
  await press('Next');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await press(/^Confirm .*250/);
  expect(screen.getByText('Household saved')).toBeOnTheScreen();
}

const syncTile = () => within(screen.getByTestId('sync-tile'));

test('a family enrolled offline outlives a restart, gets its number and reaches a second phone', async () => {
  await connect(false);
  await enterFamily();
  await payAndConfirm();
  const temporaryNumber = screen.getByTestId('household-number').props.children;
  expect(temporaryNumber).toMatch(/^T-/);

  await killApp();
  await launchApp();
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  expect(syncTile().getByText('1')).toBeOnTheScreen();
  await press(/Find/, 'tab');
  expect(screen.getByText(new RegExp(temporaryNumber))).toBeOnTheScreen();
  expect(api.households).toEqual([]);

  await connect(true);
  expect(screen.getByText(/H-000123/)).toBeOnTheScreen();
  await press(/Home/, 'tab');
  expect(syncTile().getByText('0')).toBeOnTheScreen();
  expect(syncTile().getByText('All sent')).toBeOnTheScreen();

  const session = await api.signIn(api.authorize(anOfficer()));
  const second = await Phone.open({ session, api, now: () => Date.now() });
  await second.sync();
  const query = { typed: temporaryNumber, kebeleIds: [KEBELE.id], limit: 10 };
  const { households } = await searchHouseholds(second, query);
  await second.close();
  expect(households).toMatchObject([
    {
      householdNumber: 'H-000123',
      members: [HEAD, SPOUSE, SON, DAUGHTER].map(({ name }) => ({ fullName: name })),
      memberships: [{ type: 'paying', payments: [{ receiptNumber: 'R-1001', amount: 250_00 }] }],
    },
  ]);
});

test('the system back button goes back one step at a time and keeps what was typed', async () => {
  await enterFamily();
  await press('Next');
  expect(screen.getByText('Step 3 of 5')).toBeOnTheScreen();

  await pressSystemBack();
  expect(screen.getByText('Step 2 of 5')).toBeOnTheScreen();
  for (const { name } of [SPOUSE, SON, DAUGHTER]) expect(screen.getByText(name)).toBeOnTheScreen();

  await pressSystemBack();
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue(HEAD.name);
  expect(screen.getByLabelText('Year')).toHaveDisplayValue(HEAD.year);

  await pressSystemBack();
  await press('Keep editing');
  expect(screen.getByLabelText('Village or gote')).toHaveDisplayValue('Gote 1');
});

test.each([
  ['added', 'Add dependent', 'Add dependent', 'Yonas Abebe Kebede'],
  ['edited', `Edit ${SON.name}`, 'Save', 'Dawit Abebe Kebed'],
])('a member being %s keeps the form and photo through a kill', async (_, open, save, name) => {
  await enterFamily();
  await payAndConfirm();
  await press('Open household');
  await press(open);
  await enterPerson({ name, year: '2020' });
  await press('Male', 'radio');
  await press('Child', 'radio');
  launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
  await press('Take photo (optional)');

  await killApp();
  await launchCameraAsync();
  await launchApp();
  await press('Continue');
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue(name);
  expect(screen.getByLabelText('Member’s photo')).toBeOnTheScreen();

  await press(save);
  const photographed = api.households[0].members.filter(({ id }) => api.photos.has(id));
  expect(photographed).toMatchObject([{ fullName: name, dateOfBirth: '2020-03-12' }]);
  expect(screen.queryByText(/not finished/)).toBeNull();
});

test('a draft as release 1.0 stored it waits beside a new family, and is then confirmed', async () => {
  const head = {
    id: randomUUID(),
    fullName: 'Lemlem Hagos Gidey',
    sex: 'F',
    relationship: 'head',
    dateOfBirth: '1986-10-04',
    dobEstimated: false,
    dateFault: null,
    age: '',
    ageUnit: 'years',
    phone: '',
    photoUri: null,
  };
  await saveDraft(useSession.getState().user.device, 'enrollment', {
    householdId: randomUUID(),
    kebeleId: KEBELE.id,
    step: 'premium',
    head,
    dependents: [],
    openId: null,
    cameraFor: head.id,
    village: 'Gote 4',
    cardNumber: '',
    position: null,
    membership: { type: 'paying', indigentRef: '', indigentNote: '' },
    cash: { receiptNumber: 'R-1000', amount: null, offer: { amount: 200_00, memberCount: 1 } },
    corrects: null,
  });
  await enterFamily();
  await payAndConfirm();
  await press('Done');

  await press('Continue');
  await press('Next');
  await press('Yes, it is right');
  await press('Confirm 200 ETB received');
  expect(api.households[1]).toMatchObject({
    members: [{ fullName: head.fullName, dateOfBirth: head.dateOfBirth }],
    memberships: [{ payments: [{ receiptNumber: 'R-1000', amount: 200_00 }] }],
  });
});

test('a photo taken while the system killed the app lands on the member it was taken of', async () => {
  await enterFamily();
  await press(new RegExp(`^${SON.name}`));
  launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
  await press('Take photo (optional)');

  await killApp();
  await launchCameraAsync();
  await launchApp();
  await press('Continue');
  expect(screen.getByText('Step 2 of 5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue(SON.name);
  expect(screen.getByLabelText('Member’s photo')).toBeOnTheScreen();

  await payAndConfirm();
  expect(screen.getByText('H-000123')).toBeOnTheScreen();
  const photographed = api.households[0].members.filter(({ id }) => api.photos.has(id));
  expect(photographed).toMatchObject([{ fullName: SON.name }]);
});

test.each([
  ['Never taken', 'R-1002'],
  ['Given back to the family', 'R-1003'],
])('after a family on R-1002 is discarded with "%s", %s is proposed', async (fate, proposed) => {
  async function reachPremium() {
    await enterFamily();
    await press('Next');
    await press('Paying', 'radio');
    await press('Next');
  }
  await enterFamily();
  await payAndConfirm();
  await press('Done');
  await reachPremium();
  await press(/^Next.*R-1002/);
  await press('Close');
  await press('Discard');
  await press(fate);
  await reachPremium();
  expect(screen.getByRole('button', { name: new RegExp(`^Next.*${proposed}`) })).toBeOnTheScreen();
});
