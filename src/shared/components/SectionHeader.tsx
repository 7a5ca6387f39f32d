import { StyleSheet, View } from 'react-native';
import { spacing, touchTargets } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  action?: { label: string; onPress: () => void };
};

/** Keeps the title and its action on one line on the narrowest screen. */
const MAX_FONT_SIZE_MULTIPLIER = 1.5;

export function SectionHeader({ title, action }: Props) {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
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
          <AppText
            color="accent"
            maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
          >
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
