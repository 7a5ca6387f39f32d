import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RoutePreference } from '../../../shared/api/types';
import { IconNote } from '../../../shared/components/IconNote';
import { spacing } from '../../../shared/constants/theme';
import { useIsLargeText } from '../../../shared/hooks/useIsLargeText';
import { areRoutesIdentical, describeRouteDifference } from '../describeRoutes';
import type { TripRoutes } from '../types';
import { RouteCard } from './RouteCard';
import { RouteStats } from './RouteStats';

type Props = {
  routes: TripRoutes;
  selected: RoutePreference;
  onSelect: (preference: RoutePreference) => void;
};

const PREFERENCES = ['low_stress', 'fastest'] as const;

export function TripRouteOptions({ routes, selected, onSelect }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isIdentical = areRoutesIdentical(routes);
  const isLowStress = isIdentical || selected === 'low_stress';
  return (
    <>
      {isIdentical ? (
        <RouteCard
          label={t('routePreview.preference.low_stress')}
          route={routes[selected]}
        />
      ) : (
        <View
          role="radiogroup"
          aria-label={t('routePreview.routeOptions')}
          style={[styles.cards, !isLargeText && styles.row]}
        >
          {PREFERENCES.map(preference => (
            <RouteCard
              key={preference}
              label={t(`routePreview.preference.${preference}`)}
              route={routes[preference]}
              selection={{
                isSelected: preference === selected,
                onSelect: () => onSelect(preference),
              }}
            />
          ))}
        </View>
      )}
      <IconNote
        icon={isLowStress ? 'leaf' : 'timer-outline'}
        color={isLowStress ? 'success' : 'textSecondary'}
        text={describeRouteDifference(routes, selected)}
      />
      <RouteStats route={routes[selected]} />
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
  row: { flexDirection: 'row' },
});
