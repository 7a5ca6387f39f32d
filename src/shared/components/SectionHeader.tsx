import { StyleSheet, View } from 'react-native';
import { maxFontScales, spacing, touchTargets } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  action?: { label: string; onPress: () => void };
};

export function SectionHeader({ title, action }: Props) {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={maxFontScales.limited}
        style={styles.title}
      >
        {title}
      </AppText>
      {action && (
        <Touchable
          label={`${action.label}, ${title}`}
          onPress={action.onPress}
          style={styles.action}
        >
          <AppText color="accent" maxFontSizeMultiplier={maxFontScales.limited}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: touchTargets.minimum,
  },
  title: { flex: 1 },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
});
