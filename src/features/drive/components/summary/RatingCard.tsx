import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../shared/components/AppText';
import { CalmRatingPicker } from '../../../../shared/components/CalmRatingPicker';
import { Card } from '../../../../shared/components/Card';
import { IconNote } from '../../../../shared/components/IconNote';
import { CALM_RATINGS } from '../../../../shared/constants/calmRatings';

type Props = {
  value: number | null;
  expectedRating: number | null;
  onChange: (value: number | null) => void;
};

function RatingComparison({ value, expectedRating }: Omit<Props, 'onChange'>) {
  const { t } = useTranslation();
  const expected = CALM_RATINGS.find(({ rating }) => rating === expectedRating);
  if (!expected) {
    return null;
  }
  if (value === null) {
    const rating = t(`common.calmRating.${expected.rating}`);
    return (
      <IconNote
        icon={expected.icon}
        text={t('summary.rating.expected', { rating })}
      />
    );
  }
  if (value > expected.rating) {
    return (
      <IconNote
        icon="trending-up"
        color="success"
        text={t('summary.rating.calmer')}
      />
    );
  }
  return value === expected.rating ? (
    <IconNote icon="trending-neutral" text={t('summary.rating.same')} />
  ) : (
    <IconNote icon="heart-outline" text={t('summary.rating.tenser')} />
  );
}

export function RatingCard({ value, expectedRating, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">
        {t('summary.rating.title')}
      </AppText>
      <CalmRatingPicker
        label={t('summary.rating.title')}
        value={value}
        onChange={onChange}
      />
      <RatingComparison value={value} expectedRating={expectedRating} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 } });
