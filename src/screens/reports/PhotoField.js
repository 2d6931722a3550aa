import { LIMITS } from '@redlane/common/api/generated/constants';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { radii, spacing } from '@redlane/common/theme';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { ActivityIndicator } from 'react-native';
import { Field } from '../../components/form/Field';
import { useFormField } from '../../components/form/useFormField';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDevice } from '../../hooks/useRuntime';
import { createStyles, useTheme } from '../../theme/ThemeProvider';
import { PhotoGrid } from './PhotoGrid';
import { usePhotoSources } from './usePhotoSources';

const SOURCE_ICONS = { camera: Camera, library: Images };

function AddPhotoTile({ source, busySource, onPress }) {
  const { t } = useLocale();
  const styles = useStyles();
  const { colors } = useTheme();
  const Icon = SOURCE_ICONS[source];

  return (
    <Touchable disabled={busySource !== null} onPress={() => onPress(source)} style={styles.addTile}>
      {busySource === source ? (
        <ActivityIndicator color={colors.text} />
      ) : (
        <Icon size={22} color={colors.text} />
      )}
      <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.2} style={styles.addLabel}>
        {t(`reportPhotos.sources.${source}`)}
      </Text>
    </Touchable>
  );
}

function ImportErrorNotice({ error }) {
  const { t } = useLocale();
  const { links } = useDevice();
  const isDenied = error.code === 'camera_denied';

  return (
    <Notice
      isAnnounced
      tone={isDenied ? 'warning' : 'danger'}
      message={t(`errors.${error.code}`, { defaultValue: t('errors.photo_import_failed') })}
      actionLabel={t('reportPhotos.openSettings')}
      onAction={isDenied ? links.openSystemSettings : undefined}
    />
  );
}

/** `photoImport` comes from usePhotoImport. */
export function PhotoField({ reportId, serverPhotos, photoImport }) {
  const { t } = useLocale();
  const { dialogs } = useDevice();
  const { value: photoIds, setValue, errorMessage, containerRef } = useFormField('photoIds');
  const photos = usePhotoSources(reportId, photoIds, serverPhotos);
  const { addPhotos, busySource, importError } = photoImport;
  const sources = photoIds.length < LIMITS.maxPhotosPerReport ? Object.keys(SOURCE_ICONS) : [];

  async function removePhoto(photoId) {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('reportPhotos.removeTitle'),
      message: t('reportPhotos.removeMessage'),
      confirmLabel: t('reportPhotos.removeAction'),
      cancelLabel: t('actions.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) setValue(photoIds.filter((id) => id !== photoId));
  }

  return (
    <Field ref={containerRef} errorMessage={errorMessage}>
      <Row isSpread>
        <Text variant="small" weight="semibold" color="textSecondary">
          {t('report.photoIds')}
        </Text>
        <Text variant="small" color="textTertiary" isTabular>
          {`${photoIds.length}/${LIMITS.maxPhotosPerReport}`}
        </Text>
      </Row>
      <PhotoGrid photos={photos} onRemove={busySource ? undefined : removePhoto}>
        {sources.map((source) => (
          <AddPhotoTile key={source} source={source} busySource={busySource} onPress={addPhotos} />
        ))}
      </PhotoGrid>
      {importError && <ImportErrorNotice error={importError} />}
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  addTile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textTertiary,
  },
  addLabel: { textAlign: 'center' },
}));
