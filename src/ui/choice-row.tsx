import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';

const INDICATORS = {
  radio: { checked: 'check-circle', unchecked: 'circle' },
  checkbox: { checked: 'check-square', unchecked: 'square' },
} as const;

type ChoiceRowProps = Pick<ListRowProps, 'title' | 'detail'> &
  Readonly<{
    role: keyof typeof INDICATORS;
    isChecked: boolean;
    onPress: () => void;
  }>;

export function ChoiceRow({ isChecked, ...rowProps }: ChoiceRowProps) {
  const { checked, unchecked } = INDICATORS[rowProps.role];
  return (
    <ListRow
      {...rowProps}
      aria-checked={isChecked}
      indicator={
        <Icon
          name={isChecked ? checked : unchecked}
          color={isChecked ? 'brand' : 'outline'}
          size={24}
        />
      }
    />
  );
}
