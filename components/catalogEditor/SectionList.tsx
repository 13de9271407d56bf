import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ListCell } from '@/components/ui/ListCell';
import { QueryContent } from '@/components/ui/QueryContent';
import { usePullToRefresh } from '@/components/ui/screenHooks';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes } from '@/constants/theme';
import { useVendorPath } from '@/lib/account/staffVendor';
import { reorderSections, type StaffSection } from '@/lib/api/generated';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useSections } from '@/lib/catalogEditor/useSections';
import { useFormatter } from '@/lib/i18n/format';

export function SectionList({ onEdit }: { onEdit(section: StaffSection): void }) {
  const { t } = useTranslation();
  const path = useVendorPath();
  const sectionsQuery = useSections();
  const refreshProps = usePullToRefresh(sectionsQuery.refetch);
  const reorder = useApiMutation({
    mutationFn: (order: StaffSection[]) => reorderSections({ path, body: { section_ids: order.map(({ id }) => id) } }),
    invalidates: ['catalog'],
    // Quick taps reach the server in order.
    scope: { id: 'section-order' },
  });
  const sections = reorder.isPending ? reorder.variables : (sectionsQuery.data ?? []);

  function moveSection(section: StaffSection, newIndex: number): void {
    const others = sections.filter(({ id }) => id !== section.id);
    reorder.mutate([...others.slice(0, newIndex), section, ...others.slice(newIndex)]);
  }

  return (
    <FlashList
      CellRendererComponent={ListCell}
      {...refreshProps}
      data={sections}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: sizes.gutter }}
      renderItem={({ item, index }) => (
        <SectionRow
          section={item}
          canMoveUp={index > 0}
          canMoveDown={index < sections.length - 1}
          onEdit={() => onEdit(item)}
          onMove={(offset) => moveSection(item, index + offset)}
        />
      )}
      ListHeaderComponent={
        sections.length > 1 ? (
          <Text color="muted" className="pb-3">
            {t('catalogEditor.sections.orderHint')}
          </Text>
        ) : null
      }
      ListEmptyComponent={
        <QueryContent query={sectionsQuery} skeleton={<ListSkeleton pictureSize={40} />}>
          {() => (
            <EmptyState
              illustration="memo"
              title={t('catalogEditor.sections.emptyTitle')}
              message={t('catalogEditor.sections.emptyMessage')}
            />
          )}
        </QueryContent>
      }
    />
  );
}

type SectionRowProps = {
  section: StaffSection;
  canMoveUp: boolean;
  canMoveDown: boolean;
  onEdit(): void;
  onMove(offset: -1 | 1): void;
};

function SectionRow({ section, canMoveUp, canMoveDown, onEdit, onMove }: SectionRowProps) {
  const { t } = useTranslation();
  const name = useFormatter().pickName(section);
  return (
    <View className="mb-3 flex-row items-center gap-2 rounded-row bg-surface pe-3">
      <Touchable flex={1} onPress={onEdit} className="flex-row items-center gap-3 py-2.5 ps-4">
        <Icon name="create-outline" />
        <View className="flex-1">
          <Text weight="bold">{name}</Text>
          <Text variant="caption" color="muted">
            {t('catalogEditor.productCount', { count: section.product_count })}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="arrow-up"
        variant={canMoveUp ? 'subtle' : 'text'}
        label={t('catalogEditor.sections.moveUp', { name })}
        isDisabled={!canMoveUp}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        variant={canMoveDown ? 'subtle' : 'text'}
        label={t('catalogEditor.sections.moveDown', { name })}
        isDisabled={!canMoveDown}
        onPress={() => onMove(1)}
      />
    </View>
  );
}
