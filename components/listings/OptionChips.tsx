import { ChoiceChips, type ChoiceChipsProps } from '@/components/ui/ChoiceChips';
import { FieldFrame } from '@/components/ui/FieldFrame';

export function OptionChips<Option extends string>({ label, ...props }: ChoiceChipsProps<Option> & { label: string }) {
  return (
    <FieldFrame label={label}>
      <ChoiceChips {...props} />
    </FieldFrame>
  );
}
