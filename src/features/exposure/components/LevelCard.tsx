import { useContext, useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { ScrollTargetContext } from '../../../shared/components/AutoScrollView';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { PremiumBadge } from '../../../shared/components/PremiumBadge';
import { spacing, type Tone } from '../../../shared/constants/theme';
import { LEVEL_ICONS } from '../levelIcons';
import type { LevelProgress } from '../levelProgress';
import { LevelProgressBar } from './LevelProgressBar';

type Props = {
  progress: LevelProgress;
  isExpanded: boolean;
  hasRoadsNearby: boolean;
  onPress: () => void;
  onBuildRoute: () => void;
};

/** In a narrower window, the Premium badge would break a level's name mid-word. */
const MIN_WIDTH_FOR_BADGE = 340;

function getStatus({ definition, isComplete, isUnlocked }: LevelProgress) {
  if (isComplete) {
    return 'complete';
  }
  if (definition.level === 1) {
    return 'open';
  }
  return isUnlocked ? 'unlocked' : 'locked';
}

const STATUS_TONES: Record<ReturnType<typeof getStatus>, Tone> = {
  complete: 'success',
  open: 'accent',
  unlocked: 'accent',
  locked: 'textSecondary',
};

export function LevelCard({
  progress,
  isExpanded,
  hasRoadsNearby,
  onPress,
  onBuildRoute,
}: Props) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForBadge = width / fontScale >= MIN_WIDTH_FOR_BADGE;
  const setScrollTarget = useContext(ScrollTargetContext);
  const cardRef = useRef<ComponentRef<typeof View>>(null);
  const { definition, needsPremium, isComplete, isUnlocked } = progress;
  const { level } = definition;
  const status = getStatus(progress);
  const isPadlocked = needsPremium && status === 'locked';
  const subtitle = [
    status === 'unlocked' && t('exposure.unlocked'),
    !hasRoadsNearby && t('exposure.noRoadsNearby'),
  ];
  const trailingLabel = [
    isComplete && t('exposure.complete'),
    isPadlocked && t('exposure.locked'),
    needsPremium && t('common.premium'),
  ];

  return (
    <View ref={cardRef} collapsable={false}>
      <Card hasPadding={false} isSelected={isExpanded}>
        <ListRow
          icon={isPadlocked ? 'lock-outline' : LEVEL_ICONS[level]}
          tone={STATUS_TONES[status]}
          overline={t('exposure.levelOverline', {
            level,
            stage: t(`exposure.stages.${level}`),
          })}
          title={definition.name}
          subtitle={subtitle.filter(Boolean).join(' · ')}
          trailingLabel={trailingLabel.filter(Boolean).join(', ')}
          trailing={
            <>
              {needsPremium &&
                (hasRoomForBadge ? (
                  <PremiumBadge />
                ) : (
                  <Icon name="crown-outline" color="premium" />
                ))}
              {isComplete && <Icon name="check-circle" color="success" />}
              {!needsPremium && !isComplete && !isExpanded && (
                <Icon name="chevron-right" color="textSecondary" />
              )}
            </>
          }
          onPress={isExpanded ? undefined : onPress}
        />
        {isExpanded && (
          <View
            onLayout={() => setScrollTarget?.(cardRef)}
            style={styles.details}
          >
            <AppText variant="caption" color="textSecondary">
              {t(`exposure.criteria.${level}`, { ...definition })}
            </AppText>
            {!isUnlocked && (
              <AppText variant="caption" color="caution">
                {t('exposure.suggestPreviousLevel', { level: level - 1 })}
              </AppText>
            )}
            <LevelProgressBar progress={progress} />
            <Button label={t('exposure.buildRoute')} onPress={onBuildRoute} />
          </View>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: 12,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});
