import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { PhotoViewer } from './PhotoViewer';
import { PrivateImage } from './PrivateImage';
import { Touchable } from './Touchable';

const PREVIEW_HEIGHT = 190;

type PhotoStripProps = {
  /** API paths of private images. */
  paths: string[];
  /** Names a document of one page, such as a receipt. */
  title?: string;
};

/** Previews of a document's pages. A tap opens them full screen. */
export function PhotoStrip({ paths, title }: PhotoStripProps) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number>();
  return (
    <View className="flex-row gap-2">
      {paths.map((path, index) => (
        <Touchable
          key={path}
          flex={1}
          aria-label={title ?? t('photos.viewer.open', { number: index + 1 })}
          className="overflow-hidden rounded-thumbnail border border-border bg-background"
          onPress={() => setOpenIndex(index)}
        >
          <PrivateImage path={path} contentFit="contain" style={{ height: PREVIEW_HEIGHT }} />
          <View className="absolute bottom-2 end-2 rounded-full bg-ink p-2">
            <Icon name="expand" size={16} color="surface" />
          </View>
        </Touchable>
      ))}
      {openIndex !== undefined && (
        <PhotoViewer paths={paths} title={title} initialIndex={openIndex} onClose={() => setOpenIndex(undefined)} />
      )}
    </View>
  );
}
