import { Stack, Text } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { MapPinOff } from 'lucide-react';
import { lazy, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import classes from './MapFrame.module.css';
import { useBasemap } from './useBasemap';

const MapCanvas = lazy(async () => ({ default: (await import('./MapCanvas')).MapCanvas }));

function MapUnavailable({ message }) {
  const { t } = useLocale();

  return (
    <Stack h="100%" align="center" justify="center" gap="xs" p="lg" ta="center">
      <MapPinOff size={24} color="var(--color-text-secondary)" aria-hidden />
      <Text fw={600}>{t('map.unavailable')}</Text>
      <Text c="var(--color-text-secondary)" maw={360}>
        {t('consoleMap.unavailable')} {message}
      </Text>
    </Stack>
  );
}

/**
 * Every map of the console. MapLibre loads on demand, and a card replaces it when it cannot load or has no WebGL.
 * `overlay` floats above either. Without `height` the map fills a flex parent. The other props are MapCanvas's.
 */
export function MapFrame({ height, overlay, fallbackMessage, ...canvasProps }) {
  const basemapQuery = useBasemap();

  return (
    <div className={classes.frame} style={height ? { height } : { flex: 1 }}>
      {overlay}
      <ErrorBoundary fallback={<MapUnavailable message={fallbackMessage} />}>
        <Suspense fallback={<div aria-busy />}>
          {basemapQuery.isFetched && <MapCanvas coverage={basemapQuery.data?.bounds} {...canvasProps} />}
        </Suspense>
      </ErrorBoundary>
    </div>
  );
}

/** The border around a small map and what goes under it. */
export function MapCard({ footer, children }) {
  return (
    <div className={classes.card}>
      {children}
      {footer && <div className={classes.footer}>{footer}</div>}
    </div>
  );
}
