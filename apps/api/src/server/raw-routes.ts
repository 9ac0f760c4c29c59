import { imageRoute } from '#server/images';
import { photosRoute } from '#server/photos';
import type { RawRoute } from '#server/raw-route';
import { postersRoute, videosRoute } from '#server/videos';
import { webBuildRoute } from '#server/web-build';

export const RAW_ROUTES: RawRoute[] = [
  imageRoute,
  videosRoute,
  postersRoute,
  photosRoute,
  webBuildRoute,
];
