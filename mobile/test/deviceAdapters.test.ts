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
      assets: [{ uri: 'file:///a.jpg', fileName: 'a.jpg', type: 'image/jpg', fileSize: 1024 }],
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

  test('reports a library photo without a file as unavailable', async () => {
    const assets = [{ uri: 'file:///a.jpg', fileName: 'a.jpg', width: 0, height: 0 }];
    ImagePicker.launchImageLibrary.mockImplementation((_options, callback) => callback({ assets }));
    expect(await camera.getPhoto('library')).toBe('unavailable');
  });

  test.each([
    ['blocked', 'denied'],
    ['unavailable', 'unavailable'],
  ])('reports the permission status %s as %s on iOS only', async (status, expected) => {
    mockCameraResponse({ didCancel: true });
    RNPermissions.request.mockResolvedValue(status);
    expect(await camera.getPhoto('camera')).toBe(Platform.OS === 'ios' ? expected : 'cancelled');
  });
});

describe('files', () => {
  const download = {
    url: 'https://benchpot.test/report',
    headers: { Authorization: 'Bearer t' },
    name: 'U17/U19 report.pdf',
  };

  async function pickFormPart(uri) {
    RNDocumentPicker.pick.mockResolvedValue([{ uri, name: 'my bank.csv', type: null }]);
    return getFormPart(await files.pick());
  }

  test('returns a picked file as an upload part', async () => {
    expect(await pickFormPart('file:///my%20bank.csv')).toMatchObject({
      name: 'my bank.csv',
      type: 'application/octet-stream',
    });
  });

  if (Platform.OS === 'ios') {
    test('moves a picked file from the inbox to the cache', async () => {
      const { uri } = await pickFormPart('file:///tmp/Inbox/my%20bank.csv');
      const [sourcePath, destinationPath] = ReactNativeFs.moveFile.mock.calls[0];
      expect(sourcePath).toBe('/tmp/Inbox/my bank.csv');
      expect(destinationPath).toMatch(/^\/caches\/downloads\/[\w-]+\/my bank\.csv$/);
      expect(uri).toBe(encodeURI(`file://${destinationPath}`));
    });
  } else {
    test('uploads a picked file from its content URI', async () => {
      expect(await pickFormPart('content://1')).toMatchObject({ uri: 'content://1' });
    });
  }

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
