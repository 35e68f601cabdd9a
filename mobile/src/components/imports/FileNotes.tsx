import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Callout } from '../ui/Callout';

/** The server's assumptions about an uploaded file. */
export function FileNotes({ notes }: { notes: readonly string[] }) {
  return notes.map(note => (
    <Callout key={note} colour="yellow" icon={TriangleAlert} message={note} />
  ));
}
