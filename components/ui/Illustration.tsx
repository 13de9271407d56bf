import { Image } from 'expo-image';
import { View } from 'react-native';

import { type IllustrationName, illustrations } from '@/constants/illustrations';
import { type ColorName, colors, ILLUSTRATION_FILLS, radii } from '@/constants/theme';
import { buildPublicImageUrl } from '@/lib/media/images';

type IllustrationProps = { name: IllustrationName; size: number; onDisplay?(): void };

export function Illustration({ name, size, onDisplay }: IllustrationProps) {
  return <Image aria-hidden source={illustrations[name]} style={{ width: size, height: size }} onDisplay={onDisplay} />;
}

/** Returns the same fill for an illustration wherever it appears. */
function getIllustrationFill(name: IllustrationName): ColorName {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return ILLUSTRATION_FILLS[checksum % ILLUSTRATION_FILLS.length] ?? 'cream';
}

type PictureProps = {
  illustration: IllustrationName;
  /** A public photo, which covers the illustration once it has loaded. */
  imageId?: string | null;
  /** The height, and the width too unless `isFullWidth` is set. */
  size: number;
  isFullWidth?: boolean;
  fill?: ColorName;
  radius?: number;
};

const MAX_THUMBNAIL_SIZE = 160;

export function Picture({ illustration, imageId, size, isFullWidth, fill, radius = radii.thumbnail }: PictureProps) {
  const backgroundColor = colors[fill ?? getIllustrationFill(illustration)];
  return (
    <View
      className="items-center justify-center overflow-hidden"
      style={{ width: isFullWidth ? '100%' : size, height: size, borderRadius: radius, backgroundColor }}
    >
      <Illustration name={illustration} size={Math.min(Math.round(size * 0.68), 128)} />
      {Boolean(imageId) && (
        <Image
          source={buildPublicImageUrl(imageId ?? '', size > MAX_THUMBNAIL_SIZE ? 'full' : 'thumbnail')}
          recyclingKey={imageId}
          transition={150}
          style={{ position: 'absolute', width: '100%', height: '100%' }}
        />
      )}
    </View>
  );
}
