import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

type Props = {
  benefits: readonly { icon: IconName; title: string; detail: string }[];
};

export function BenefitList({ benefits }: Props) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.list}>
      {benefits.map(({ icon, title, detail }) => (
        <View key={title} accessible style={styles.row}>
          {!isLargeText && <IconBadge icon={icon} tone="success" />}
          <View style={styles.text}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flexShrink: 1 },
});
