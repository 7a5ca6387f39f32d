import type { ComponentProps } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '../constants/theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

type Props = Pick<
  ComponentProps<typeof ListRow>,
  'icon' | 'tone' | 'title' | 'subtitle'
> & {
  /** True if the row opens another screen. */
  hasChevron?: boolean;
  isBusy?: boolean;
  onPress: () => void;
};

export function ActionRow({
  hasChevron = false,
  isBusy = false,
  onPress,
  ...rowProps
}: Props) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        isBusy ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          hasChevron && <Icon name="chevron-right" color="textSecondary" />
        )
      }
      onPress={isBusy ? undefined : onPress}
    />
  );
}
