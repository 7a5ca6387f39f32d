import type { ComponentProps } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { colors } from '../../../shared/constants/theme';

type Props = Pick<
  ComponentProps<typeof ListRow>,
  'icon' | 'tone' | 'title' | 'subtitle'
> & { isBusy?: boolean; onPress: () => void };

export function ActionRow({ isBusy = false, onPress, ...rowProps }: Props) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        isBusy ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon name="chevron-right" color="textSecondary" />
        )
      }
      onPress={isBusy ? undefined : onPress}
    />
  );
}
