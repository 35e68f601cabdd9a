import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { NativeModules, Platform } from 'react-native';
import { createNativeDevice } from '../src/platform/native';

const { ImagePicker, ReactNativeFs, RNDocumentPicker, RNKeychainManager, RNPermissions, RNShare } =
  NativeModules;
const { camera, files, secureStore, sharing, watchConnection } =
  createNativeDevice('https://benchpot.test');

afterEach(() => jest.clearAllMocks());

function getFormPart(file) {
  const form = { append: jest.fn() };
  file.appendTo(form, 'file');
  return form.append.mock.calls[0][1];
}

describe('secure store', () => {
  test('reads what was written', async () => {
    await secureStore.write('token');
    expect(await secureStore.read()).toBe('token');
  });

  test('reads null after it is cleared', async () => {
    await secureStore.write('token');
    await secureStore.clear();
    expect(await secureStore.read()).toBeNull();
  });

  test('rejects when the keychain refuses a write', async () => {
    RNKeychainManager.setGenericPasswordForOptions.mockResolvedValueOnce(false);
    await expect(secureStore.write('token')).rejects.toThrow('did not store');
  });
});

describe('sharing', () => {
  test.each([
    [true, 'shared'],
    [false, 'cancelled'],
  ])('a share sheet result with success %s is reported as %s', async (success, expected) => {
    RNShare.open.mockResolvedValue({ success, message: '' });
    expect(await sharing.share('Join us')).toBe(expected);
  });

  test('copies to the clipboard', async () => {
    await sharing.copy('RF18');
    expect(Clipboard.setString).toHaveBeenCalledWith('RF18');
  });
});

describe('camera', () => {
  function mockCameraResponse(response) {
    RNPermissions.request.mockResolvedValue('granted');
    ImagePicker.launchCamera.mockImplementation((_options, callback) => callback(response));
  }

  test('returns a downscaled photo as an upload part', async () => {
    mockCameraResponse({
      assets: [{ uri: 'file:///a.jpg', fileName: 'a.jpg', type: 'image/jpg' }],
    });
    const photo = await camera.getPhoto('camera');
    expect(getFormPart(photo)).toEqual({ uri: 'file:///a.jpg', name: 'a.jpg', type: 'image/jpg' });
    expect(ImagePicker.launchCamera.mock.calls[0][0]).toMatchObject({
      maxWidth: 2000,
      maxHeight: 2000,
    });
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  ])('reports %j as %s', async (response, expected) => {
    mockCameraResponse(response);
    expect(await camera.getPhoto('camera')).toBe(expected);
  });

  test('rejects with the cause of any other error', async () => {
    mockCameraResponse({ errorCode: 'others', errorMessage: 'Disk full' });
    await expect(camera.getPhoto('camera')).rejects.toThrow('Disk full');
  });

  test('checks the camera permission on iOS only', async () => {
    mockCameraResponse({ didCancel: true });
    RNPermissions.request.mockResolvedValue('blocked');
    expect(await camera.getPhoto('camera')).toBe(Platform.OS === 'ios' ? 'denied' : 'cancelled');
  });
});

describe('files', () => {
  const download = {
    url: 'https://benchpot.test/report',
    headers: { Authorization: 'Bearer t' },
    name: 'U17/U19 report.pdf',
  };

  test('returns a picked file as an upload part', async () => {
    RNDocumentPicker.pick.mockResolvedValue([{ uri: 'content://1', name: 'bank.csv', type: null }]);
    expect(getFormPart(await files.pick())).toEqual({
      uri: 'content://1',
      name: 'bank.csv',
      type: 'application/octet-stream',
    });
  });

  test('returns null when the picker is closed', async () => {
    RNDocumentPicker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await files.pick()).toBeNull();
  });

  test('downloads with the session headers and shares the copy', async () => {
    ReactNativeFs.downloadFile.mockResolvedValue({ statusCode: 200 });
    RNShare.open.mockResolvedValue({ success: true });
    await files.save(download);
    expect(ReactNativeFs.downloadFile.mock.calls[0][0].headers).toEqual(download.headers);
    const { url, urls = [url] } = RNShare.open.mock.calls[0][0];
    expect(urls[0]).toMatch(/^file:\/\/\/caches\/downloads\/[\w-]+\/U17-U19%20report\.pdf$/);
  });

  test('does not share an error response', async () => {
    ReactNativeFs.downloadFile.mockResolvedValue({ statusCode: 403 });
    await expect(files.save(download)).rejects.toThrow('403');
    expect(RNShare.open).not.toHaveBeenCalled();
  });

  test('deletes every download on request', async () => {
    ReactNativeFs.exists.mockResolvedValueOnce(true);
    await files.forget();
    expect(ReactNativeFs.unlink).toHaveBeenCalledWith('/caches/downloads');
  });
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('a network state with isConnected %s is reported as %s', (isConnected, expected) => {
  const onChange = jest.fn();
  watchConnection(onChange);
  NetInfo.addEventListener.mock.calls[0][0]({ isConnected });
  expect(onChange).toHaveBeenCalledWith(expected);
});
