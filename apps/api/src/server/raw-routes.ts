import { photosRoute } from '#server/photos';
import type { RawRoute } from '#server/raw-route';
import { postersRoute, videosRoute } from '#server/videos';
import { webBuildRoute } from '#server/web-build';

export const RAW_ROUTES: RawRoute[] = [videosRoute, postersRoute, photosRoute, webBuildRoute];
