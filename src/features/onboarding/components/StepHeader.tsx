import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { IconButton } from '../../../shared/components/IconButton';
import { SegmentedProgress } from '../../../shared/components/SegmentedProgress';
import {
  maxFontScales,
  spacing,
  touchTargets,
} from '../../../shared/constants/theme';

type Props = { stepNumber: number; stepCount: number; onBack: () => void };

export function StepHeader({ stepNumber, stepCount, onBack }: Props) {
  const { t } = useTranslation();
  const label = t('onboarding.step', { stepNumber, stepCount });
  return (
    <View style={styles.header}>
      {stepNumber > 1 && (
        <IconButton
          icon="chevron-left"
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <SegmentedProgress
        tone="accent"
        label={label}
        value={stepNumber}
        total={stepCount}
      />
      <AppText
        aria-hidden
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={maxFontScales.limited}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTargets.minimum,
    marginHorizontal: spacing.md,
    marginVertical: spacing.sm,
  },
});
