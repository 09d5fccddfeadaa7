import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { phoneCamera } from '../../src/device/camera';

// expo-file-system needs no mock here: its Jest preset keeps files in memory.
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  CameraType: { front: 'front', back: 'back' },
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));

const resize = jest.fn();

function createCacheFile(name) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  return file;
}

function buildPickerResult(size) {
  const { uri } = createCacheFile('original.jpg');
  return { canceled: false, assets: [{ uri, width: 4000, height: 3000, ...size }] };
}

function capturePhoto({ part = 'licence', size } = {}) {
  ImagePicker.launchCameraAsync.mockResolvedValue(buildPickerResult(size));
  return phoneCamera.capturePhoto(part);
}

function isStored(photoId) {
  return new File(phoneCamera.getPhotoUri(photoId)).exists;
}

beforeEach(() => {
  phoneCamera.deleteAllPhotos();
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    renderAsync: async () => ({ saveAsync: async () => createCacheFile('downscaled.jpg') }),
  });
});

describe('capturePhoto', () => {
  it.each([
    ['selfie', 'front'],
    ['licence', 'back'],
  ])('takes the %s with the %s camera', async (part, cameraType) => {
    await capturePhoto({ part });

    expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith({ cameraType });
  });

  it('keeps the photo outside the cache, which the system may empty', async () => {
    const photoId = await capturePhoto();

    expect(new File(Paths.document, 'driver-documents', photoId).exists).toBe(true);
  });

  it('deletes the full-size original', async () => {
    await capturePhoto();

    expect(new File(Paths.cache, 'original.jpg').exists).toBe(false);
  });

  it.each([
    [{ width: 4000, height: 3000 }, { width: 1600 }],
    [{ width: 3000, height: 4000 }, { height: 1600 }],
  ])('limits the longer side of %j', async (size, expectedSize) => {
    await capturePhoto({ size });

    expect(resize).toHaveBeenCalledWith(expectedSize);
  });

  it('does not enlarge a small photo', async () => {
    await capturePhoto({ size: { width: 1200, height: 900 } });

    expect(resize).not.toHaveBeenCalled();
  });

  it('resolves to null when the capture is cancelled', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await phoneCamera.capturePhoto('licence')).toBeNull();
  });
});

describe('recoverPhoto', () => {
  it('stores the photo that was taken while Android had killed the app', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(buildPickerResult());

    expect(isStored(await phoneCamera.recoverPhoto())).toBe(true);
  });

  it.each([[null], [{ code: 'ERR_FAILED', message: 'The camera failed' }]])(
    'resolves to null for the pending result %j',
    async (pendingResult) => {
      ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

      expect(await phoneCamera.recoverPhoto()).toBeNull();
    },
  );
});

describe('a stored photo', () => {
  it('is a file part of React Native’s FormData', async () => {
    const photoId = await capturePhoto();

    expect(await phoneCamera.readFormValue(photoId)).toEqual({
      uri: 'file:///mock/document/driver-documents/downscaled.jpg',
      name: 'downscaled.jpg',
      type: 'image/jpeg',
    });
  });

  it('is removed by deletePhoto', async () => {
    const photoId = await capturePhoto();

    phoneCamera.deletePhoto(photoId);

    expect(isStored(photoId)).toBe(false);
  });

  it('is removed by deleteAllPhotos', async () => {
    const photoId = await capturePhoto();

    phoneCamera.deleteAllPhotos();

    expect(isStored(photoId)).toBe(false);
  });
});
