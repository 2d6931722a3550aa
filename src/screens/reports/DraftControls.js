import { useNavigation } from '@react-navigation/native';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { spacing } from '@redlane/common/theme';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash from 'lucide-react-native/icons/trash';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useSync } from '../../hooks/useAccount';
import { useDevice } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { useTheme } from '../../theme/ThemeProvider';

export function DraftStatus({ hasFailed }) {
  const { t } = useLocale();
  const { tones } = useTheme();
  const tone = hasFailed ? 'danger' : 'success';
  const Icon = hasFailed ? CircleAlert : CircleCheck;

  return (
    <Row gap={spacing.xs}>
      <Icon size={16} color={tones[tone].text} />
      <Text variant="caption" weight="semibold" tone={tone} maxFontSizeMultiplier={1.2}>
        {t(hasFailed ? 'reportForm.draftFailed' : 'reportForm.draftSaved')}
      </Text>
    </Row>
  );
}

/** `isWholeReport` is true when the report was never saved, so that nothing remains of it. */
export function DeleteDraftButton({ reportId, isWholeReport, closeDraft }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { dialogs } = useDevice();
  const { reports } = useSync();
  const { showError } = useToast();

  async function deleteDraft() {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t(isWholeReport ? 'reportForm.deleteDraftTitle' : 'form.discardTitle'),
      message: t(isWholeReport ? 'reportForm.deleteDraftMessage' : 'reportForm.discardChangesMessage'),
      confirmLabel: t(isWholeReport ? 'actions.delete' : 'form.discard'),
      cancelLabel: t('form.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed)
      await closeDraft(() => reports.discardDraft(reportId)).then(() => navigation.goBack(), showError);
  }

  return (
    <Button
      variant="link"
      icon={Trash}
      label={t(isWholeReport ? 'reportForm.deleteDraft' : 'reportForm.discardChanges')}
      onPress={deleteDraft}
    />
  );
}
