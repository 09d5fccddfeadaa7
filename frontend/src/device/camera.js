import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

// Keeps a licence's small print readable in a file that a slow connection can upload.
const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.8;

// The system may clear the cache directory, so pending photos use the document directory.
function getPhotoDirectory() {
  return new Directory(Paths.document, 'driver-documents');
}

// Drafts store the file name, not the URI: iOS moves the directory when the app is updated.
function getPhotoFile(photoId) {
  return new File(getPhotoDirectory(), photoId);
}

function deleteIfPresent(fileOrDirectory) {
  if (fileOrDirectory.exists) {
    fileOrDirectory.delete();
  }
}

async function downscalePhoto({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PX) {
    context.resize(width > height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return new File(jpeg.uri);
}

async function storePickerResult(result) {
  const asset = result?.assets?.[0];
  if (!asset) {
    return null;
  }
  const file = await downscalePhoto(asset);
  const photoId = file.name;
  getPhotoDirectory().create({ idempotent: true });
  await file.move(getPhotoFile(photoId));
  deleteIfPresent(new File(asset.uri));
  return photoId;
}

/** @type {import('../services/device').CameraAdapter} */
export const phoneCamera = {
  requestPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).status,

  async capturePhoto(part) {
    const { front, back } = ImagePicker.CameraType;
    const cameraType = part === 'selfie' ? front : back;
    return storePickerResult(await ImagePicker.launchCameraAsync({ cameraType }));
  },

  recoverPhoto: async () => storePickerResult(await ImagePicker.getPendingResultAsync()),

  getPhotoUri: (photoId) => getPhotoFile(photoId).uri,

  readFormValue: async (photoId) => ({
    uri: getPhotoFile(photoId).uri,
    name: photoId,
    type: 'image/jpeg',
  }),

  deletePhoto: (photoId) => deleteIfPresent(getPhotoFile(photoId)),

  deleteAllPhotos: () => deleteIfPresent(getPhotoDirectory()),
};
