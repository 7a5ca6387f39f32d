import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasErrorCode } from '../../../shared/api/ApiError';
import { getErrorMessage } from '../../../shared/api/getErrorMessage';
import type { RoutePreference } from '../../../shared/api/types';
import { ToggleRow } from '../../../shared/components/ToggleRow';
import type { Destination, NamedPoint } from '../../../shared/types/navigation';
import { fetchTripRoutes } from '../api/routeRequests';
import { areRoutesIdentical } from '../describeRoutes';
import { useRouteQuery } from '../hooks/useRouteQuery';
import { useTripOptions } from '../hooks/useTripOptions';
import { useTripOrigin } from '../hooks/useTripOrigin';
import { InstructorDialog } from './InstructorDialog';
import { MotorwayRequiredStatus } from './MotorwayRequiredStatus';
import { OriginNotice } from './OriginNotice';
import { RoutePreviewLayout } from './RoutePreviewLayout';
import { RouteStatus } from './RouteStatus';
import { SaveDestinationButton } from './SaveDestinationButton';
import { TripRouteOptions } from './TripRouteOptions';

type Props = { destination: Destination; origin?: NamedPoint };

/** A shorter trip would arrive as soon as it started. */
const MIN_TRIP_DISTANCE_M = 30;

export function TripPreview({ destination, origin: selectedOrigin }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [preference, setPreference] = useState<RoutePreference>('low_stress');
  const [isAskingInstructor, setIsAskingInstructor] = useState(false);
  const { options, isLearner, setAvoidMotorways, setAvoidTraffic } =
    useTripOptions();
  const { origin, ...originQuery } = useTripOrigin(selectedOrigin);
  const { data, ...routeQuery } = useRouteQuery(
    fetchTripRoutes,
    origin && {
      ...options,
      origin: origin.point,
      destination: destination.point,
    },
  );
  const isAtDestination =
    !!data && data.fastest.distance_m < MIN_TRIP_DISTANCE_M;
  const routes = isAtDestination ? undefined : data;
  const { error, refetch } = origin ? routeQuery : originQuery;
  const otherPreference = preference === 'fastest' ? 'low_stress' : 'fastest';
  const { hasApprovedInstructor, ...avoidOptions } = options;

  function chooseOrigin() {
    navigation.navigate('Search', { purpose: 'origin', destination });
  }

  function changeAvoidMotorways(shouldAvoid: boolean) {
    if (isLearner && !shouldAvoid) {
      setIsAskingInstructor(true);
    } else {
      setAvoidMotorways(shouldAvoid);
    }
  }

  function renderRoutes() {
    if (routes) {
      return (
        <TripRouteOptions
          routes={routes}
          selected={preference}
          onSelect={setPreference}
        />
      );
    }
    if (isAtDestination) {
      return (
        <RouteStatus
          icon="map-marker-check-outline"
          message={t(
            origin?.source === 'live'
              ? 'routePreview.atDestination.live'
              : 'routePreview.atDestination.other',
          )}
          action={{
            label: t('routePreview.origin.choose'),
            onPress: chooseOrigin,
          }}
        />
      );
    }
    if (!error) {
      return <RouteStatus message={t('routePreview.loading.trip')} />;
    }
    if (hasErrorCode(error, 'no_route_without_motorways')) {
      return (
        <MotorwayRequiredStatus
          isLearner={isLearner}
          onAllowMotorways={() => {
            setPreference('fastest');
            setAvoidMotorways(false);
          }}
        />
      );
    }
    const isUnroutable =
      hasErrorCode(error, 'no_route') ||
      hasErrorCode(error, 'outside_coverage');
    return (
      <RouteStatus
        icon={
          isUnroutable ? 'map-marker-question-outline' : 'cloud-off-outline'
        }
        message={getErrorMessage(error)}
        action={
          isUnroutable
            ? { label: t('routePreview.origin.choose'), onPress: chooseOrigin }
            : { label: t('common.retry'), onPress: refetch }
        }
      />
    );
  }

  return (
    <RoutePreviewLayout
      destination={destination}
      source={{ kind: 'trip', routePreference: preference, ...avoidOptions }}
      hasApprovedInstructor={hasApprovedInstructor}
      route={routes?.[preference]}
      alternativeRoute={
        routes && !areRoutesIdentical(routes)
          ? routes[otherPreference]
          : undefined
      }
      mapAction={<SaveDestinationButton destination={destination} />}
    >
      <OriginNotice origin={origin} onChange={chooseOrigin} />
      {renderRoutes()}
      <View>
        <ToggleRow
          label={t('routePreview.avoidMotorways')}
          description={
            isLearner ? t('routePreview.avoidMotorwaysLearner') : undefined
          }
          value={options.avoidMotorways}
          onValueChange={changeAvoidMotorways}
        />
        <ToggleRow
          label={t('routePreview.avoidTraffic')}
          description={t('routePreview.avoidTrafficHint')}
          value={options.avoidTraffic}
          onValueChange={setAvoidTraffic}
        />
      </View>
      <InstructorDialog
        isVisible={isAskingInstructor}
        onConfirm={() => {
          setIsAskingInstructor(false);
          setAvoidMotorways(false);
        }}
        onCancel={() => setIsAskingInstructor(false)}
      />
    </RoutePreviewLayout>
  );
}
