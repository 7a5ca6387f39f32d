import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../../../platform/PlatformContext';
import type { Drive } from '../../../../shared/api/types';
import { AppText } from '../../../../shared/components/AppText';
import { IconBadge } from '../../../../shared/components/IconBadge';
import { maxFontScales, spacing } from '../../../../shared/constants/theme';
import { useIsCompactHeight } from '../../../../shared/hooks/useIsCompactHeight';
import {
  formatDay,
  formatTime,
  preventLineBreaks,
} from '../../../../shared/utils/format';

type Props = { drive: Drive; isFromHistory: boolean };

function getTitleKey({ completed, exposure_level }: Drive) {
  if (!completed) {
    return 'summary.title.ended';
  }
  return exposure_level === null
    ? 'summary.title.arrived'
    : 'summary.title.practiceCompleted';
}

export function SummaryHeading({ drive, isFromHistory }: Props) {
  const { t } = useTranslation();
  const isCompact = useIsCompactHeight();
  const { clock } = usePlatform();
  const endTimeMs = Date.parse(drive.ended_at);
  const subtitleParts = [
    !isFromHistory && drive.dest_label,
    preventLineBreaks(
      t('summary.when', {
        day: formatDay(endTimeMs, clock.getTimeMs()),
        time: formatTime(endTimeMs),
      }),
    ),
    isFromHistory &&
      !drive.completed &&
      preventLineBreaks(t('summary.endedEarly')),
  ];
  return (
    <View style={[styles.heading, !isFromHistory && styles.withoutHeader]}>
      {!isFromHistory && (
        <IconBadge
          icon={drive.completed ? 'check' : 'flag-variant-outline'}
          tone={drive.completed ? 'success' : 'accent'}
          size={isCompact ? 56 : 76}
        />
      )}
      <AppText
        role="heading"
        variant={isFromHistory ? 'title' : 'largeTitle'}
        align="center"
        maxFontSizeMultiplier={maxFontScales.limited}
        style={!isFromHistory && styles.title}
      >
        {isFromHistory ? drive.dest_label : t(getTitleKey(drive))}
      </AppText>
      <AppText
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={maxFontScales.limited}
      >
        {subtitleParts.filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.xs },
  withoutHeader: { paddingTop: spacing.md },
  title: { marginTop: spacing.sm },
});
