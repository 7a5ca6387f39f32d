import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { CalmRatingPicker } from '../../../shared/components/CalmRatingPicker';
import { Dialog } from '../../../shared/components/Dialog';
import { CALM_RATINGS } from '../../../shared/constants/calmRatings';
import { spacing } from '../../../shared/constants/theme';

type Props = {
  value: number | null;
  onChange: (value: number | null) => void;
  style: StyleProp<ViewStyle>;
};

export function ExpectedRatingButton({ value, onChange, style }: Props) {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const selected = CALM_RATINGS.find(({ rating }) => rating === value);
  const closeDialog = () => setIsDialogVisible(false);

  return (
    <>
      <Button
        variant="text"
        icon={selected?.icon ?? 'emoticon-outline'}
        label={
          selected
            ? t(`common.calmRating.${selected.rating}`)
            : t('routePreview.rating.prompt')
        }
        onPress={() => setIsDialogVisible(true)}
        style={style}
      />
      <Dialog
        isVisible={isDialogVisible}
        title={t('routePreview.rating.title')}
        message={t('routePreview.rating.message')}
        onDismiss={closeDialog}
      >
        <CalmRatingPicker
          label={t('routePreview.rating.title')}
          value={value}
          onChange={rating => {
            onChange(rating);
            closeDialog();
          }}
        />
        <Button
          variant="secondary"
          label={t(selected ? 'common.done' : 'routePreview.rating.skip')}
          onPress={closeDialog}
          style={styles.dismiss}
        />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({ dismiss: { marginTop: spacing.md } });
