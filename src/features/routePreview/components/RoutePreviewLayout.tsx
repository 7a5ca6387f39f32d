import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Point, Route } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { MapScreen } from '../../../shared/components/MapScreen';
import { MapSheet } from '../../../shared/components/MapSheet';
import { spacing } from '../../../shared/constants/theme';
import { useLayoutHeight } from '../../../shared/hooks/useLayoutHeight';
import type { DrivePlan } from '../../drive/types';
import { ExpectedRatingButton } from './ExpectedRatingButton';
import { RouteMap } from './RouteMap';
import { StartActions } from './StartActions';
import { StepList } from './StepList';

type Props = Omit<DrivePlan, 'route' | 'calmRatingBefore'> & {
  /** Undefined while loading and after a failure, which disables Start. */
  route: Route | undefined;
  alternativeRoute?: Route;
  /** A button over the map, opposite Back. */
  mapAction?: ReactNode;
  children: ReactNode;
};

/** Any larger, and a typical name would take two lines of a small sheet. */
const MAX_TITLE_SCALE = 1.4;

/** What every kind of preview shares: the map, the step list, the rating and Start. */
export function RoutePreviewLayout({
  route,
  alternativeRoute,
  mapAction,
  children,
  ...planFields
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sheetHeight, handleSheetLayout] = useLayoutHeight();
  const [isExpanded, setIsExpanded] = useState(false);
  const [focusedPoint, setFocusedPoint] = useState<Point | null>(null);
  const [calmRatingBefore, setCalmRatingBefore] = useState<number | null>(null);
  const { destination } = planFields;
  const isStepListVisible = isExpanded && route !== undefined;

  function setStepListVisible(isVisible: boolean) {
    setIsExpanded(isVisible && route !== undefined);
    setFocusedPoint(null);
  }

  return (
    <MapScreen
      map={
        <RouteMap
          route={route}
          alternativeRoute={alternativeRoute}
          destination={destination.point}
          focusedPoint={focusedPoint}
          sheetHeight={sheetHeight}
        />
      }
      header={
        <View style={styles.mapButtons}>
          <IconButton
            icon="chevron-left"
            variant="overlay"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
          {mapAction}
        </View>
      }
    >
      <MapSheet
        isExpanded={isStepListVisible}
        onExpandedChange={setStepListVisible}
        handleLabel={t('routePreview.steps.sheet')}
        maxHeight="68%"
        onLayout={handleSheetLayout}
        header={
          isStepListVisible && (
            <View style={styles.row}>
              <AppText
                role="heading"
                variant="title"
                maxFontSizeMultiplier={MAX_TITLE_SCALE}
                style={styles.fill}
              >
                {t('routePreview.steps.title')}
              </AppText>
              <IconButton
                icon="close"
                label={t('routePreview.steps.close')}
                onPress={() => setStepListVisible(false)}
              />
            </View>
          )
        }
        footer={
          <StartActions
            plan={route && { ...planFields, route, calmRatingBefore }}
          />
        }
      >
        {isStepListVisible ? (
          <StepList route={route} onSelect={setFocusedPoint} />
        ) : (
          <>
            <View style={styles.summary}>
              <AppText
                role="heading"
                variant="title"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_TITLE_SCALE}
              >
                {destination.label}
              </AppText>
              {children}
            </View>
            <View style={styles.links}>
              <Button
                variant="text"
                icon="format-list-numbered"
                label={t('routePreview.steps.title')}
                isDisabled={!route}
                onPress={() => setStepListVisible(true)}
                style={styles.link}
              />
              <ExpectedRatingButton
                value={calmRatingBefore}
                onChange={setCalmRatingBefore}
                style={styles.link}
              />
            </View>
          </>
        )}
      </MapSheet>
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  mapButtons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  summary: { gap: 12, paddingTop: spacing.sm, paddingBottom: 2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  fill: { flex: 1 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  link: { paddingHorizontal: 0 },
});
