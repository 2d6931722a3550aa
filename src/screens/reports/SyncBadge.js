import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StatusBadge } from '../../components/Badge';

const SYNC_STATE_ICONS = { local: Smartphone, pending: Clock, synced: Check, conflict: GitCompareArrows };

export function SyncBadge({ syncState }) {
  return <StatusBadge status={syncState} icon={SYNC_STATE_ICONS[syncState]} />;
}
