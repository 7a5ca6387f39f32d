import { useNavigation } from '@react-navigation/native';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, spacing } from '../../../shared/constants/theme';
import { useLevelProgress } from '../hooks/useLevelProgress';
import { LevelProgressBar } from './LevelProgressBar';

/** Home's way into Gradual Exposure. */
export function ExposureCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gradientId = useId();
  const { currentLevel, completionCount, isLoading, error } =
    useLevelProgress();
  const { level, name } = currentLevel.definition;
  const overline = t('exposure.cardOverline', { level });
  const isCountKnown = !isLoading && !error;

  return (
    <Touchable
      label={`${overline}, ${name}`}
      onPress={() => navigation.navigate('Exposure')}
    >
      <Card hasPadding={false}>
        <View style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
                <Stop offset={0} stopColor={colors.exposureCard} />
                <Stop offset={1} stopColor={colors.surface} />
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          </Svg>
        </View>
        <ListRow
          icon="stairs"
          overline={overline}
          title={name}
          trailing={<Icon name="chevron-right" color="textSecondary" />}
        />
        <View style={styles.progress}>
          {completionCount > 0 ? (
            <LevelProgressBar progress={currentLevel} />
          ) : (
            <AppText variant="caption" color="textSecondary">
              {t(isCountKnown ? 'exposure.cardEmpty' : 'exposure.subtitle')}
            </AppText>
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
