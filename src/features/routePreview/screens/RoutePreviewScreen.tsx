import type { ScreenProps } from '../../../shared/types/navigation';
import { ImportedPreview } from '../components/ImportedPreview';
import { PracticePreview } from '../components/PracticePreview';
import { TripPreview } from '../components/TripPreview';

export function RoutePreviewScreen({
  route: { params },
}: ScreenProps<'RoutePreview'>) {
  switch (params.kind) {
    case 'trip':
      return <TripPreview {...params} />;
    case 'practice':
      return <PracticePreview {...params} />;
    case 'imported':
      return <ImportedPreview {...params} />;
  }
}
