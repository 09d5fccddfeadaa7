import { registerRootComponent } from 'expo';

import { queryClient } from '../../src/services/api/queryClient';
import { startApp } from '../../src/startApp';
import { Gallery } from './Gallery';
import { createGalleryDevice } from './galleryDevice';

const defaultOptions = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  ...defaultOptions,
  queries: { ...defaultOptions.queries, retryDelay: 0 },
});

startApp(createGalleryDevice({}));
registerRootComponent(Gallery);
