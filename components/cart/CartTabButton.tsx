import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { shadows } from '@/constants/theme';
import { useCartItemCount } from '@/lib/cart/cartStore';

export function CartTabButton() {
  const { t } = useTranslation();
  const itemCount = useCartItemCount();
  return (
    <Touchable
      aria-label={itemCount > 0 ? `${t('cart.open')} (${itemCount})` : t('cart.open')}
      className="h-tabBar w-tabBar items-center justify-center rounded-full bg-surface"
      style={{ boxShadow: shadows.floating }}
      onPress={() => router.push('/cart')}
    >
      <Icon name={itemCount > 0 ? 'basket' : 'basket-outline'} size={26} />
      {itemCount > 0 && (
        <View className="absolute -top-0.5 end-0">
          <CountBadge count={itemCount} size={22} />
        </View>
      )}
    </Touchable>
  );
}
