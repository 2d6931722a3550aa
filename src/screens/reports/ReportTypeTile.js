import StickyNote from 'lucide-react-native/icons/sticky-note';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import { IconTile } from '../../components/IconTile';

const TYPE_ICONS = { intervention: Wrench, incident: TriangleAlert, note: StickyNote };

export function ReportTypeTile({ type }) {
  return <IconTile icon={TYPE_ICONS[type]} />;
}
