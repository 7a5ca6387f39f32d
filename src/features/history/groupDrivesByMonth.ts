import { format } from 'date-fns/format';
import type { Drive } from '../../shared/api/types';

interface DriveSection {
  title: string;
  data: Drive[];
}

/** Months are in the phone's time zone. The order of `drives` is kept. */
export function groupDrivesByMonth(drives: Drive[]): DriveSection[] {
  const sections: DriveSection[] = [];
  for (const drive of drives) {
    const title = format(Date.parse(drive.started_at), 'MMMM yyyy');
    const lastSection = sections[sections.length - 1];
    if (lastSection?.title === title) {
      lastSection.data.push(drive);
    } else {
      sections.push({ title, data: [drive] });
    }
  }
  return sections;
}
