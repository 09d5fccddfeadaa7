import { registerRootComponent } from 'expo';

import { initializeLocales } from '../../src/locales';
import { queryClient } from '../../src/services/queryClient';
import { Gallery } from './Gallery';
import { installGalleryDevice } from './galleryDevice';

const defaultOptions = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  ...defaultOptions,
  queries: { ...defaultOptions.queries, retryDelay: 0 },
});

installGalleryDevice({});
initializeLocales();
registerRootComponent(Gallery);
