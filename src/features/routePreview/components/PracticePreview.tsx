import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../shared/account/useProfile';
import { hasErrorCode, isTransientError } from '../../../shared/api/ApiError';
import exposureLevels from '../../../shared/api/generated/exposureLevels.json';
import { getErrorMessage } from '../../../shared/api/getErrorMessage';
import { Chip } from '../../../shared/components/Chip';
import type { NamedPoint } from '../../../shared/types/navigation';
import { useIsPremium } from '../../billing/hooks/useIsPremium';
import { usePracticeRoute } from '../hooks/usePracticeRoute';
import { InstructorRequiredStatus } from './InstructorRequiredStatus';
import { RouteCard } from './RouteCard';
import { RoutePreviewLayout } from './RoutePreviewLayout';
import { RouteStats } from './RouteStats';
import { RouteStatus } from './RouteStatus';

type Props = { level: number; origin: NamedPoint; polyline?: string };

function getLevelDefinition(level: number) {
  const definition = exposureLevels.find(entry => entry.level === level);
  if (!definition) {
    throw new Error(`level ${level} is not in exposureLevels.json.`);
  }
  return definition;
}

export function PracticePreview({ level, origin, polyline }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLearner = useProfile().licence_type === 'provisional';
  const isPremium = useIsPremium();
  const [hasApprovedInstructor, setHasApprovedInstructor] = useState(false);

  const definition = getLevelDefinition(level);
  const needsPremium = definition.premium && !isPremium;
  const needsInstructor =
    definition.allow_motorway && isLearner && !hasApprovedInstructor;
  const {
    route,
    error,
    refetch,
    isRepeat,
    buildDifferentLoop,
    restorePreviousLoop,
  } = usePracticeRoute(
    needsPremium || needsInstructor
      ? null
      : { level, origin: origin.point, hasApprovedInstructor },
    polyline,
  );

  function getErrorAction(routeError: Error) {
    if (isTransientError(routeError)) {
      return { label: t('common.retry'), onPress: refetch };
    }
    if (hasErrorCode(routeError, 'no_different_practice_route')) {
      return {
        label: t('routePreview.practice.keepPrevious'),
        onPress: restorePreviousLoop,
      };
    }
    // The roads may have changed since a repeated loop was first driven.
    return isRepeat
      ? {
          label: t('routePreview.practice.buildDifferent'),
          onPress: buildDifferentLoop,
        }
      : {
          label: t('routePreview.origin.choose'),
          onPress: () =>
            navigation.navigate('Search', {
              purpose: 'practice_origin',
              level,
            }),
        };
  }

  function renderRoute() {
    if (needsPremium || hasErrorCode(error, 'premium_required')) {
      return (
        <RouteStatus
          icon="crown-outline"
          message={t('errors.premium_required')}
          action={{
            label: t('routePreview.practice.seePremium'),
            onPress: () => navigation.navigate('Paywall'),
          }}
        />
      );
    }
    if (needsInstructor) {
      return (
        <InstructorRequiredStatus
          onConfirm={() => setHasApprovedInstructor(true)}
        />
      );
    }
    if (error) {
      return (
        <RouteStatus
          icon={
            isTransientError(error)
              ? 'cloud-off-outline'
              : 'map-marker-question-outline'
          }
          message={getErrorMessage(error)}
          action={getErrorAction(error)}
        />
      );
    }
    if (!route) {
      return <RouteStatus message={t('routePreview.loading.practice')} />;
    }
    return (
      <>
        <RouteCard
          label={t('routePreview.practice.label', { level })}
          route={route}
        />
        <RouteStats route={route} />
        <Chip
          icon="shuffle-variant"
          label={t('routePreview.practice.buildDifferent')}
          onPress={buildDifferentLoop}
        />
      </>
    );
  }

  return (
    <RoutePreviewLayout
      destination={{ label: definition.name, point: origin.point }}
      source={{ kind: 'practice', level }}
      hasApprovedInstructor={hasApprovedInstructor}
      route={route}
    >
      {renderRoute()}
    </RoutePreviewLayout>
  );
}
