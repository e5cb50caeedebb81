import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';

import { fittedSize } from '@/shared/lib/services/photo/limits';
import { customerStore, DRAFT_PREFIX, openFile, saveFile } from '@/shared/lib/storage';

import format1 from '../test/fixtures/drafts-format-1.json';
import { currentPath, openApp, openAppAs, phone, press, setOnline, withDemo } from './support';

const PDF = Buffer.from(
  '%PDF-1.4\n1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj\n2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj\n' +
    '3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n',
);
const JPEG = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');
const HEIC = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');

function mockCached(name, bytes) {
  const file = new File(Paths.cache, name);
  file.write(new Uint8Array(bytes));
  return file.uri;
}
const mockJpeg = JPEG;
const mockDevice = { cameraAllowed: true, picked: [], conversions: [] };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: async () => ({ assets: mockDevice.picked }) }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => {
    if (!mockDevice.killsApp) return { canceled: false, assets: mockDevice.picked };
    // As on Android: the call that opened the picker is never answered, and the next run can ask once.
    mockDevice.pending = { canceled: false, assets: mockDevice.picked };
    return new Promise(() => undefined);
  },
  getPendingResultAsync: async () => {
    const { pending } = mockDevice;
    mockDevice.pending = null;
    return pending;
  },
}));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: mockDevice.cameraAllowed }) },
  CameraView: class extends require('react').Component {
    componentDidMount = () => this.props.onCameraReady();
    takePictureAsync = async () => ({ uri: mockCached('shot.jpg', mockJpeg) });
    render = () => null;
  },
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(source) {
      let size = { width: 3024, height: 4032 };
      const saveAsync = async (options) => {
        mockDevice.conversions.push({ source, ...size, ...options });
        return { uri: mockCached('converted.jpg', mockJpeg) };
      };
      const context = {
        resize: (fitted) => (size = fitted) && context,
        renderAsync: async () => {
          await mockDevice.decoding;
          return { ...size, saveAsync, release: jest.fn() };
        },
        release: jest.fn(),
      };
      return context;
    },
  },
}));

const demo = withDemo();
beforeEach(() =>
  Object.assign(mockDevice, {
    cameraAllowed: true,
    picked: [],
    conversions: [],
    killsApp: false,
    pending: null,
  }),
);

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const choose = (name) => fireEvent.press(screen.getByRole('radio', { name }));
const onlyDraft = () => customerStore.get(customerStore.names(DRAFT_PREFIX)[0]);

function offerInvoice() {
  const uri = mockCached('picked.pdf', PDF);
  mockDevice.picked = [{ uri, name: 'Invoice.pdf', mimeType: 'application/pdf', size: PDF.length }];
  return new File(uri);
}

async function openForm(customer = '10000003') {
  const api = await demo.api(customer);
  const [loan] = (await api.get('/loans')).items;
  await openAppAs(demo, customer, `/request/new?loan=${loan.id}`);
  await screen.findByText('Available limit');
  return { api, loan };
}

async function startRequest() {
  const { api, loan } = await openForm();
  type('Amount', '₹ 1,00,000');
  choose('Tuition');
  choose('In 7 days');
  type('Payee name', 'Coastal Medical College');
  type('Payee account reference', 'CMC-2027-114');
  return { api, loan };
}

async function submit(api) {
  await screen.findByText(/^Uploaded/);
  fireEvent.press(screen.getByRole('checkbox'));
  await press('Submit');
  await waitFor(() => expect(currentPath()).toMatch(/^\/tranche\//));
  return api.get(`/tranches/${currentPath().split('/').pop()}`);
}

test('a request with a photo from the camera goes through to its timeline', async () => {
  const { api } = await startRequest();
  await press('Camera');
  await press('Take photo');
  expect(await submit(api)).toMatchObject({
    status: 'submitted',
    amount: 100_000_00,
    attachments: [{ file_name: 'Photo 1.jpg', mime: 'image/jpeg' }],
  });
  await screen.findByText(/· by you$/);
  expect(customerStore.names(DRAFT_PREFIX)).toEqual([]);
});

test('with the camera denied, it explains and offers the file picker and the settings', async () => {
  mockDevice.cameraAllowed = false;
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { api } = await startRequest();
  await press('Camera');
  await screen.findByText('Camera access is off');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  offerInvoice();
  await press('Choose a file');
  expect(await submit(api)).toMatchObject({
    status: 'submitted',
    attachments: [{ file_name: 'Invoice.pdf' }],
  });
});

test.each([
  ['Photos', { fileName: 'IMG_7.HEIC', fileSize: 14_000_000 }],
  ['Files', { name: 'IMG_7.HEIC', size: 14_000_000, mimeType: 'image/heic' }],
])('a 14 MB HEIC from %s is sent as a small JPEG', async (source, details) => {
  const { api } = await startRequest();
  const uri = mockCached('IMG_7.HEIC', HEIC);
  mockDevice.picked = [{ uri, ...details }];
  await press(source);
  await screen.findByText(/^Uploaded/);

  expect(mockDevice.conversions).toEqual([
    { source: uri, width: 1650, height: 2200, format: 'jpeg', compress: 0.7 },
  ]);
  const { attachments } = await api.get(`/tranches/${onlyDraft().sync.server.id}`);
  expect(attachments).toMatchObject([
    { file_name: 'IMG_7.jpg', mime: 'image/jpeg', size_bytes: JPEG.length },
  ]);
});

test('a small photo is not enlarged, and a long screenshot stays wide enough to read', () => {
  expect(fittedSize({ width: 800, height: 600 })).toEqual({ width: 800, height: 600 });
  expect(fittedSize({ width: 1080, height: 9000 })).toEqual({ width: 1080, height: 9000 });
});

test("a file attached offline outlives a kill and the picker's own copy, and is erased once sent", async () => {
  const { api, loan } = await startRequest();
  setOnline(false);
  const pickersCopy = offerInvoice();
  await press('Files');
  await screen.findByText('Saved. It uploads when you are online.');
  pickersCopy.delete();
  const { id, files } = onlyDraft();
  const ourCopy = new File(await openFile(files[0]));
  expect(ourCopy.uri.startsWith(Paths.document.uri)).toBe(true);

  phone.online = true;
  openApp(demo, `/request/${id}?loan=${loan.id}`);
  await screen.findByDisplayValue('Coastal Medical College');
  expect(await submit(api)).toMatchObject({ status: 'submitted', attachments: [{ size_bytes: PDF.length }] });
  expect(ourCopy.exists).toBe(false);
});

test('a draft stored by the first release opens, and its file is uploaded', async () => {
  const { api, loan } = await openForm();
  const { key } = await saveFile(new Uint8Array(PDF), format1.offline.files[0]);
  const old = { ...format1.offline, loanId: loan.id, files: [{ ...format1.offline.files[0], key }] };
  customerStore.set(DRAFT_PREFIX + old.id, old);
  openApp(demo, `/request/${old.id}?loan=${loan.id}`);
  await screen.findByText(/^Uploaded/);
  expect(screen.getByText('1 lakh rupees')).toBeTruthy();
  expect(await api.get(`/tranches/${onlyDraft().sync.server.id}`)).toMatchObject({
    status: 'draft',
    payee_account_ref: 'CMC-2027-114',
    attachments: [{ file_name: 'Invoice.pdf' }],
  });
});

const photos = (...names) => names.map((fileName) => ({ uri: mockCached(fileName, JPEG), fileName }));

test('photos still being prepared at Save draft reach the draft, each under a name of its own', async () => {
  const { api } = await openForm();
  let finish;
  mockDevice.decoding = new Promise((resolve) => (finish = resolve));
  mockDevice.picked = photos('image.jpg', 'image.jpg');
  await press('Photos');
  await screen.findByText('Preparing your files');
  await press('Save draft');
  await waitFor(() => expect(currentPath()).toMatch(/^\/loans/));
  finish();
  await waitFor(() =>
    expect(onlyDraft().files).toMatchObject([{ state: 'attached' }, { state: 'attached' }]),
  );
  const { attachments } = await api.get(`/tranches/${onlyDraft().sync.server.id}`);
  expect(attachments).toMatchObject([{ file_name: 'image.jpg' }, { file_name: 'image (2).jpg' }]);
});

test('a photo picked while Android ends the app lands in the draft that it was picked for', async () => {
  await startRequest();
  const other = onlyDraft().id;
  await openForm();
  Object.assign(mockDevice, { killsApp: true, picked: photos('Lease.jpg') });
  await press('Photos');

  openApp(demo);
  await screen.findByText('Your photos were kept');
  await press('Open draft');
  await screen.findByText('Lease.jpg');
  expect(currentPath()).not.toContain(other);
  expect(customerStore.get(DRAFT_PREFIX + other).files).toEqual([]);
});

test('when the phone is full, the form says so and keeps what was typed', async () => {
  await startRequest();
  const full = jest.spyOn(customerStore, 'set').mockReturnValue(false);
  type('Payee name', 'Hill College');
  await screen.findByText(/could not be saved on this phone/);
  await press('Save draft');
  expect(currentPath()).toMatch(/^\/request\//);

  full.mockRestore();
  await press('Save draft');
  expect(onlyDraft().typed.payee_name).toBe('Hill College');
});
