import { pick, saveDocuments } from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import {
  deviceDocumentPicker,
  deviceFileExporter,
} from '../../../src/platform/files/deviceFiles';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: { writeFile: jest.fn(), unlink: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

test('resolves to null when picking is cancelled', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await deviceDocumentPicker.pickDocument()).toBeNull();
});

test('gives a file of unknown type a content type', async () => {
  pick.mockResolvedValue([
    { uri: 'content://1', name: 'route.gpx', type: null },
  ]);
  const form = { append: jest.fn() };
  (await deviceDocumentPicker.pickDocument()).appendTo(form, 'file');
  expect(form.append).toHaveBeenCalledWith('file', {
    uri: 'content://1',
    name: 'route.gpx',
    type: 'application/octet-stream',
  });
});

test('exports through a temporary file', async () => {
  saveDocuments.mockResolvedValue([{ error: null }]);
  expect(await deviceFileExporter.exportJsonFile('my data.json', '{}')).toBe(
    true,
  );
  expect(FileSystem.writeFile).toHaveBeenCalledWith(
    '/cache/my data.json',
    '{}',
  );
  expect(saveDocuments.mock.lastCall[0].sourceUris).toEqual([
    'file:///cache/my%20data.json',
  ]);
});

test('deletes the temporary file when the export is cancelled', async () => {
  saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await deviceFileExporter.exportJsonFile('data.json', '{}')).toBe(
    false,
  );
  expect(FileSystem.unlink).toHaveBeenCalledWith('/cache/data.json');
});

test('rejects when the destination cannot be written', async () => {
  saveDocuments.mockResolvedValue([{ error: 'No space left' }]);
  await expect(
    deviceFileExporter.exportJsonFile('data.json', '{}'),
  ).rejects.toThrow('No space left');
});
