import { ActionIcon } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Minus, Plus, Scan } from 'lucide-react';
import classes from './MapFrame.module.css';

function ControlButton({ icon: Icon, label, onClick }) {
  return (
    <ActionIcon variant="default" size={32} aria-label={label} title={label} onClick={onClick}>
      <Icon size={16} />
    </ActionIcon>
  );
}

export function MapControls({ map, onZoom, onFit }) {
  const { t } = useLocale();

  function changeZoom(levelCount) {
    onZoom();
    map.zoomTo(map.getZoom() + levelCount);
  }

  return (
    <ActionIcon.Group orientation="vertical" className={classes.controls}>
      <ControlButton icon={Plus} label={t('consoleMap.zoomIn')} onClick={() => changeZoom(1)} />
      <ControlButton icon={Minus} label={t('consoleMap.zoomOut')} onClick={() => changeZoom(-1)} />
      <ControlButton icon={Scan} label={t('consoleMap.fit')} onClick={() => onFit()} />
    </ActionIcon.Group>
  );
}
