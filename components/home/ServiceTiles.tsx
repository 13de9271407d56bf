import { type Href, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Picture } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IllustrationName } from '@/constants/illustrations';
import type { ColorName } from '@/constants/theme';
import type { en } from '@/locales/en';

type Service = { name: keyof typeof en.home.services; illustration: IllustrationName; fill: ColorName; href: Href };

const SERVICE_ROWS: Service[][] = [
  [
    { name: 'food', illustration: 'burger', fill: 'peach', href: '/vendors?category=food' },
    { name: 'grocery', illustration: 'cart', fill: 'mint', href: '/vendors?category=grocery' },
    { name: 'pharmacy', illustration: 'pill', fill: 'rose', href: '/vendors?category=pharmacy' },
  ],
  [
    { name: 'store', illustration: 'shopping_bags', fill: 'sky', href: '/vendors?category=store' },
    { name: 'parcel', illustration: 'parcel', fill: 'cream', href: '/parcel' },
    { name: 'errand', illustration: 'scooter', fill: 'peach', href: '/errand' },
  ],
  [
    { name: 'rentals', illustration: 'car', fill: 'lilac', href: '/listings?group=rentals' },
    { name: 'medical', illustration: 'stethoscope', fill: 'sky', href: '/medical' },
    { name: 'used', illustration: 'sofa', fill: 'mint', href: '/listings?group=used' },
  ],
];

export function ServiceTiles() {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      {SERVICE_ROWS.map((services, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-2">
          {services.map(({ name, illustration, fill, href }) => (
            <Touchable
              key={name}
              flex={1}
              className="items-center rounded-card bg-surface px-1 pb-1.5 pt-2.5"
              onPress={() => router.push(href)}
            >
              <Picture illustration={illustration} fill={fill} size={60} radius={30} />
              <Text weight="bold" align="center">
                {t(`home.services.${name}`)}
              </Text>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}
