import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Minus, Plus, Scan } from 'lucide-react';
import classes from './MapFrame.module.css';

// A plain button, because the tracking page loads no style sheet of Mantine.
function ControlButton({ icon: Icon, label, onClick }) {
  return (
    <button type="button" aria-label={label} title={label} className={classes.control} onClick={onClick}>
      <Icon size={16} />
    </button>
  );
}

export function MapControls({ map, onZoom, onFit }) {
  const { t } = useLocale();

  function changeZoom(levelCount) {
    onZoom();
    map.zoomTo(map.getZoom() + levelCount);
  }

  return (
    <div className={classes.controls}>
      <ControlButton icon={Plus} label={t('consoleMap.zoomIn')} onClick={() => changeZoom(1)} />
      <ControlButton icon={Minus} label={t('consoleMap.zoomOut')} onClick={() => changeZoom(-1)} />
      <ControlButton icon={Scan} label={t('consoleMap.fit')} onClick={() => onFit()} />
    </div>
  );
}
