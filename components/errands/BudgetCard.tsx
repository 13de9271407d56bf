import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Notice } from '@/components/ui/Notice';
import { FormField } from '@/components/ui/TextField';
import type { ErrandFormValues } from '@/lib/errands/errandForm';

const COMMON_BUDGETS = ['100', '200', '500', '1000'];

export function BudgetCard({ form }: { form: UseFormReturn<ErrandFormValues> }) {
  const { t } = useTranslation();
  const budget = useWatch({ control: form.control, name: 'budget_egp' });
  return (
    <Card className="gap-3">
      <FormField
        isRequired
        control={form.control}
        name="budget_egp"
        label={t('errands.budget')}
        hint={t('errands.budgetHint')}
        suffix={t('units.currency')}
        keyboardType="decimal-pad"
      />
      <ChoiceChips
        isOnCard
        options={COMMON_BUDGETS}
        value={budget}
        getLabel={String}
        onChange={(amount) => form.setValue('budget_egp', amount, { shouldValidate: true })}
      />
      <Notice icon="shield-checkmark" message={t('errands.allowance')} />
    </Card>
  );
}
