import { useTranslation } from 'react-i18next';
import type { ImportedRoute } from '../../../shared/api/types';
import { RouteCard } from './RouteCard';
import { RoutePreviewLayout } from './RoutePreviewLayout';
import { RouteStats } from './RouteStats';

type Props = { importedRoute: ImportedRoute; hasApprovedInstructor: boolean };

export function ImportedPreview({
  importedRoute: { name, route },
  hasApprovedInstructor,
}: Props) {
  const { t } = useTranslation();
  const arrivalStep = route.steps.at(-1);
  if (!arrivalStep) {
    throw new Error('importedRoute.route.steps must end with an arrive step.');
  }
  return (
    <RoutePreviewLayout
      destination={{
        label: name ?? t('routePreview.imported.untitled'),
        point: arrivalStep.location,
      }}
      source={{ kind: 'imported' }}
      hasApprovedInstructor={hasApprovedInstructor}
      route={route}
    >
      <RouteCard label={t('routePreview.imported.label')} route={route} />
      <RouteStats route={route} />
    </RoutePreviewLayout>
  );
}
