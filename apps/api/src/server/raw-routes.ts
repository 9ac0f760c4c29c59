import { photosRoute } from '#server/photos';
import type { RawRoute } from '#server/raw-route';
import { webBuildRoute } from '#server/web-build';

export const RAW_ROUTES: RawRoute[] = [photosRoute, webBuildRoute];
