import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { radii, spacing } from '@redlane/common/theme';
import X from 'lucide-react-native/icons/x';
import { Children, useState } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { createStyles, useTheme } from '../../theme/ThemeProvider';
import { PhotoViewer } from './PhotoViewer';
import { ReportPhoto } from './ReportPhoto';

/** Square thumbnails of usePhotoSources that open the viewer. Each child fills one more cell. */
export function PhotoGrid({ photos, columnCount = 4, onRemove, children }) {
  const { t } = useLocale();
  const styles = useStyles();
  const { colors } = useTheme();
  const [viewedIndex, setViewedIndex] = useState(null);
  const cellStyle = [styles.cell, { width: `${100 / columnCount}%` }];

  function renderPhoto(photo, index) {
    const position = { number: index + 1, total: photos.length };
    return (
      <View key={photo.id} style={cellStyle}>
        <Touchable
          aria-label={t('reportPhotos.open', position)}
          onPress={() => setViewedIndex(index)}
          style={styles.tile}
        >
          <ReportPhoto photo={photo} size="thumbnail" />
        </Touchable>
        {onRemove && (
          <Touchable
            aria-label={t('reportPhotos.remove', position)}
            onPress={() => onRemove(photo.id)}
            style={styles.remove}
          >
            <View style={styles.removeMark}>
              <X size={14} color={colors.onSolid} strokeWidth={2.5} />
            </View>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <View style={styles.grid}>
      {photos.map(renderPhoto)}
      {Children.map(children, (child) => (
        <View style={cellStyle}>{child}</View>
      ))}
      {viewedIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={viewedIndex} onClose={() => setViewedIndex(null)} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    aspectRatio: 1,
    borderRadius: radii.input,
    overflow: 'hidden',
    backgroundColor: colors.fillPressed,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 44,
    height: 44,
    alignItems: 'flex-end',
    padding: spacing.sm,
  },
  removeMark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.night,
  },
}));
