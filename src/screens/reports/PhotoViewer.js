import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { spacing } from '@redlane/common/theme';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { FlatList, Modal, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyles } from '../../theme/ThemeProvider';
import { ReportPhoto } from './ReportPhoto';
import { ZoomView } from './ZoomView';

function PageControls({ index, pageCount, onChange }) {
  const { t } = useLocale();
  const styles = useStyles();
  const pageLabel = t('reportPhotos.open', { number: index + 1, total: pageCount });
  useAnnouncement(pageLabel);

  return (
    <Row isSpread style={styles.bar}>
      <IconButton
        icon={ChevronLeft}
        label={t('reportPhotos.previous')}
        color="onSolid"
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <Text weight="semibold" color="onSolid" isTabular>
        {pageLabel}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('reportPhotos.next')}
        color="onSolid"
        isDisabled={index === pageCount - 1}
        onPress={() => onChange(index + 1)}
      />
    </Row>
  );
}

/** The photos at full size, one a page, open while mounted. */
export function PhotoViewer({ photos, initialIndex, onClose }) {
  const { t } = useLocale();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const listRef = useRef(null);
  const [index, setIndex] = useState(initialIndex);

  function showPage(pageIndex) {
    setIndex(pageIndex);
    listRef.current.scrollToIndex({ index: pageIndex, animated: false });
  }

  function renderPage({ item: photo }) {
    return (
      <ZoomView width={width}>
        <ReportPhoto photo={photo} size="full" />
      </ZoomView>
    );
  }

  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <StatusBar style="light" />
      <View
        aria-modal
        onAccessibilityEscape={onClose}
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row style={styles.bar}>
          <IconButton icon={X} label={t('actions.close')} color="onSolid" onPress={onClose} />
        </Row>
        <FlatList
          ref={listRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={photos}
          keyExtractor={({ id }) => id}
          renderItem={renderPage}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, pageIndex) => ({ length: width, offset: width * pageIndex, index: pageIndex })}
          onMomentumScrollEnd={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
        />
        <PageControls index={index} pageCount={photos.length} onChange={showPage} />
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.night },
  bar: { padding: spacing.sm },
}));
