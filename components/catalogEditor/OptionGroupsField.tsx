import { type Control, useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NameFields } from '@/components/forms/NameFields';
import { Button, IconButton } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { EMPTY_CHOICE, EMPTY_OPTION_GROUP, type ProductFormValues } from '@/lib/catalogEditor/productForm';

const MAX_GROUP_COUNT = 10;
const MAX_CHOICE_COUNT = 30;

type ProductControl = Control<ProductFormValues>;

export function OptionGroupsField({ control }: { control: ProductControl }) {
  const { t } = useTranslation();
  const groups = useFieldArray({ control, name: 'options' });
  return (
    <>
      <View>
        <SectionTitle title={t('catalogEditor.options.title')} />
        <Text variant="caption" color="muted">
          {t('catalogEditor.options.hint')}
        </Text>
      </View>
      {groups.fields.map(({ id }, index) => (
        <OptionGroupCard key={id} control={control} index={index} onRemove={() => groups.remove(index)} />
      ))}
      {groups.fields.length < MAX_GROUP_COUNT && (
        <Button
          variant="secondary"
          icon="add"
          title={t('catalogEditor.options.addGroup')}
          onPress={() => groups.append(EMPTY_OPTION_GROUP)}
        />
      )}
    </>
  );
}

function OptionGroupCard({ control, index, onRemove }: { control: ProductControl; index: number; onRemove(): void }) {
  const { t } = useTranslation();
  const name = `options.${index}` as const;
  const title = t('catalogEditor.options.group', { number: index + 1 });
  const choices = useFieldArray({ control, name: `${name}.choices` });
  const { field: isRequired } = useController({ control, name: `${name}.is_required` });
  const { field: maxChoiceCount } = useController({ control, name: `${name}.max_choice_count` });
  const choiceCount = choices.fields.length;
  return (
    <Card role="group" aria-label={title} className="gap-3">
      <SectionTitle title={title} action={<RemoveButton name={title} onPress={onRemove} />} />
      <NameFields
        control={control}
        arabicName={`${name}.name_ar`}
        englishName={`${name}.name_en`}
        placeholder="الحجم"
      />
      <View className="-mx-3">
        <SwitchRow
          title={t('catalogEditor.options.required')}
          isSelected={isRequired.value}
          onPress={() => isRequired.onChange(!isRequired.value)}
        />
      </View>
      {choiceCount > 1 && (
        <View className="flex-row items-center gap-2">
          <Text weight="bold" className="flex-1">
            {t('catalogEditor.options.maxChoices')}
          </Text>
          <Stepper
            label={t('catalogEditor.options.maxChoices')}
            min={1}
            max={choiceCount}
            value={Math.min(maxChoiceCount.value, choiceCount)}
            onChange={maxChoiceCount.onChange}
          />
        </View>
      )}
      {choices.fields.map(({ id }, choiceIndex) => (
        <ChoiceFields
          key={id}
          control={control}
          groupIndex={index}
          index={choiceIndex}
          onRemove={choiceCount > 1 ? () => choices.remove(choiceIndex) : undefined}
        />
      ))}
      {choiceCount < MAX_CHOICE_COUNT && (
        <Button
          isCompact
          variant="subtle"
          icon="add"
          title={t('catalogEditor.options.addChoice')}
          onPress={() => choices.append(EMPTY_CHOICE)}
        />
      )}
    </Card>
  );
}

type ChoiceFieldsProps = { control: ProductControl; groupIndex: number; index: number; onRemove?(): void };

function ChoiceFields({ control, groupIndex, index, onRemove }: ChoiceFieldsProps) {
  const { t } = useTranslation();
  const name = `options.${groupIndex}.choices.${index}` as const;
  const title = t('catalogEditor.options.choice', { number: index + 1 });
  return (
    <View role="group" aria-label={title} className="gap-2">
      <Divider />
      <View className="flex-row gap-2">
        <View className="flex-[3]">
          <FormField control={control} name={`${name}.name_ar`} label={title} placeholder="كبير" isRequired />
        </View>
        <View className="flex-[2]">
          <FormField
            control={control}
            name={`${name}.price_egp`}
            label={t('catalogEditor.options.extraPrice')}
            placeholder="0"
            keyboardType="decimal-pad"
          />
        </View>
      </View>
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <FormField control={control} name={`${name}.name_en`} label={t('common.nameEn')} isLeftToRight />
        </View>
        <View className="pb-1.5">{onRemove && <RemoveButton name={title} onPress={onRemove} />}</View>
      </View>
    </View>
  );
}

function RemoveButton({ name, onPress }: { name: string; onPress(): void }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="trash-outline"
      variant="danger"
      label={t('catalogEditor.options.remove', { name })}
      onPress={onPress}
    />
  );
}
