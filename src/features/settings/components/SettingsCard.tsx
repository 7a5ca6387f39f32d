import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { colors, spacing } from '../../../shared/constants/theme';

type Props = {
  /** False for `ListRow` children, which bring their own padding. */
  hasRowPadding?: boolean;
  children: ReactNode;
};

/** A card with a divider between its rows. */
export function SettingsCard({ hasRowPadding = true, children }: Props) {
  return (
    <Card hasPadding={false}>
      {Children.toArray(children).map((row, index) => (
        <View
          key={index}
          style={[hasRowPadding && styles.padded, index > 0 && styles.divided]}
        >
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.md, paddingVertical: 14 },
  divided: { borderTopWidth: 1, borderTopColor: colors.borderSubtle },
});
