import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { spacing } from '@redlane/common/theme';
import Clock from 'lucide-react-native/icons/clock';
import ImageOff from 'lucide-react-native/icons/image-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useDevice, useIsOffline } from '../../hooks/useRuntime';
import { useTheme } from '../../theme/ThemeProvider';

function PhotoPlaceholder({ icon: Icon, label, tone = 'neutral' }) {
  const { tones } = useTheme();

  return (
    <View style={[StyleSheet.absoluteFill, styles.placeholder, { backgroundColor: tones[tone].fill }]}>
      <Icon size={20} color={tones[tone].text} />
      <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

function LoadedPhoto({ source, contentFit }) {
  const { t } = useLocale();
  const { PhotoImage } = useDevice();
  const isOffline = useIsOffline();
  // A failure holds for one source and one state of the connection, so that either change loads it again.
  const attemptKey = `${source.path ?? source.url}:${isOffline}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState(null);

  if (failedAttemptKey === attemptKey) {
    return <PhotoPlaceholder icon={ImageOff} label={t('reportPhotos.unavailable')} />;
  }
  return (
    <PhotoImage
      source={source}
      contentFit={contentFit}
      onError={() => setFailedAttemptKey(attemptKey)}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Fills its parent with a photo of usePhotoSources, or with the reason why it cannot be shown. */
export function ReportPhoto({ photo: { sources, hasFailed }, size }) {
  const { t } = useLocale();
  if (hasFailed)
    return <PhotoPlaceholder icon={TriangleAlert} label={t('reportPhotos.failed')} tone="danger" />;
  if (!sources) return <PhotoPlaceholder icon={Clock} label={t('reportPhotos.notUploaded')} />;
  return <LoadedPhoto source={sources[size]} contentFit={size === 'full' ? 'contain' : 'cover'} />;
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: 2, padding: spacing.xs },
  label: { textAlign: 'center' },
});
