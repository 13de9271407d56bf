import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { ChoiceRow, RowGroup } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import type { ProductOut } from '@/lib/api/generated';
import { countSelectedChoices, toggleChoice } from '@/lib/cart/lines';
import { useFormatter } from '@/lib/i18n/format';
import { joinParts } from '@/lib/text';

type OptionGroupFieldProps = {
  group: ProductOut['options'][number];
  choiceIds: string[];
  onChange(choiceIds: string[]): void;
};

export function OptionGroupField({ group, choiceIds, onChange }: OptionGroupFieldProps) {
  const { t } = useTranslation();
  const { formatMoney, pickName } = useFormatter();
  const selectedCount = countSelectedChoices(group, choiceIds);
  const isMultiple = group.max_choice_count > 1;
  const isFull = isMultiple && selectedCount >= group.max_choice_count;
  const requirement = group.is_required ? t('vendors.product.required') : t('vendors.product.optional');
  const label = joinParts(
    requirement,
    isMultiple && t('vendors.product.maxChoices', { count: group.max_choice_count }),
  );
  const requiredTone = selectedCount > 0 ? 'success' : 'brand';
  return (
    <>
      <SectionTitle
        title={pickName(group)}
        action={<Badge label={label} tone={group.is_required ? requiredTone : 'neutral'} />}
      />
      <RowGroup>
        {group.choices.map((choice) => (
          <ChoiceRow
            key={choice.id}
            title={pickName(choice)}
            isMultiple={isMultiple || !group.is_required}
            isSelected={choiceIds.includes(choice.id)}
            disabled={isFull && !choiceIds.includes(choice.id)}
            trailing={
              Number(choice.price_egp) > 0 && <Text color="ink-soft">{formatMoney(choice.price_egp, true)}</Text>
            }
            onPress={() => onChange(toggleChoice(choiceIds, group, choice.id))}
          />
        ))}
      </RowGroup>
    </>
  );
}
