import { Icon } from './Icon';

type Props = { isSelected: boolean };

/** The circle in a radio card. */
export function SelectionMark({ isSelected }: Props) {
  return isSelected ? (
    <Icon name="check-circle" color="accent" />
  ) : (
    <Icon name="circle-outline" color="textSecondary" />
  );
}
