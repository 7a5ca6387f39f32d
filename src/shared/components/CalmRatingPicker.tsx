import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CALM_RATINGS } from '../constants/calmRatings';
import { colors, maxFontScales, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  value: number | null;
  /** Pressing the selected face clears the rating. */
  onChange: (value: number | null) => void;
};

const END_RATINGS = [1, 5] as const;

export function CalmRatingPicker({ label, value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {CALM_RATINGS.map(({ rating, icon }) => {
          const isSelected = rating === value;
          return (
            <Touchable
              key={rating}
              role="radio"
              label={t(`common.calmRating.${rating}`)}
              aria-checked={isSelected}
              onPress={() => onChange(isSelected ? null : rating)}
              style={[styles.face, isSelected && styles.selected]}
            >
              <Icon
                name={icon}
                size={30}
                color={isSelected ? 'onAccent' : 'textSecondary'}
              />
            </Touchable>
          );
        })}
      </View>
      <View aria-hidden style={styles.row}>
        {END_RATINGS.map(rating => (
          <AppText
            key={rating}
            maxFontSizeMultiplier={maxFontScales.limited}
            variant="caption"
            color="textSecondary"
          >
            {t(`common.calmRating.${rating}`)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  face: {
    flex: 1,
    maxWidth: 54,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.success },
});
