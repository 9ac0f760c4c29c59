import type { RichImage } from '@study/shared';
import { Image, type ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';
import { serverUrl } from '@/lib/server-url';

/** Where a picture of rich text is, for fetching it ahead. */
export function imageUrl({ name }: Pick<RichImage, 'name'>): string {
  return serverUrl(`/images/${name}`);
}

interface Props {
  image: RichImage;
  /** The size of the text around it. */
  em: number;
  style?: ImageStyle;
}

export function Picture({ image, em, style }: Props): ReactNode {
  const fit: ImageStyle = {
    width: image.width * em,
    maxWidth: '100%',
    aspectRatio: image.width / image.height,
  };
  return (
    <Image
      accessible
      source={imageUrl(image)}
      accessibilityLabel={image.alt}
      contentFit="contain"
      cachePolicy="memory-disk"
      style={[fit, style]}
    />
  );
}
