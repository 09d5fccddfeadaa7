/** Names its photos `<part>-<capture number>`. `photoIds` holds those that are still stored. */
export function createFakeCamera() {
  const photoIds = new Set();
  let captureCount = 0;

  return {
    photoIds,
    requestPermission: jest.fn(async () => 'granted'),
    capturePhoto: jest.fn(async (part) => {
      captureCount += 1;
      const photoId = `${part}-${captureCount}`;
      photoIds.add(photoId);
      return photoId;
    }),
    recoverPhoto: jest.fn(async () => null),
    getPhotoUri: (photoId) => `file:///${photoId}`,
    readFormValue: async (photoId) => photoId,
    deletePhoto: (photoId) => photoIds.delete(photoId),
    deleteAllPhotos: () => photoIds.clear(),
  };
}
