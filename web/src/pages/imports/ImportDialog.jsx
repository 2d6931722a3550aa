import { Modal, Stepper } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useEffect, useRef, useState } from 'react';
import { Notice } from '../../components/Notice';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useFocusRestore } from '../../hooks/useFocusRestore';
import { useHistoryGuard } from '../../hooks/useHistoryGuard';
import { ColumnsStep } from './ColumnsStep';
import { DoneStep } from './DoneStep';
import { FileStep } from './FileStep';
import { ImportFooter } from './ImportFooter';
import classes from './imports.module.css';
import { describeFileError } from './importTexts';
import { ReviewStep } from './ReviewStep';
import { STEPS, useImportFlow } from './useImportFlow';

const DIALOG_WIDTH_PX = 1040;
const STEP_COMPONENTS = { file: FileStep, columns: ColumnsStep, review: ReviewStep, done: DoneStep };

function StepIndicator({ step }) {
  const { t } = useLocale();
  return (
    <Stepper
      aria-hidden
      inert
      size="sm"
      iconSize={28}
      color="green"
      wrap={false}
      active={step === 'done' ? STEPS.length : STEPS.indexOf(step)}
    >
      {STEPS.map((name) => (
        <Stepper.Step key={name} label={t(`import.steps.${name}`)} />
      ))}
    </Stepper>
  );
}

/** Takes the focus at each step, so that a screen reader names the step and Tab starts from its top. */
function StepContent({ flow }) {
  const { t } = useLocale();
  const contentRef = useRef(null);
  const Step = STEP_COMPONENTS[flow.step];

  useEffect(() => contentRef.current.focus(), [flow.step]);

  return (
    <section
      ref={contentRef}
      tabIndex={-1}
      data-autofocus
      aria-label={t(`import.steps.${flow.step}`)}
      className={classes.content}
    >
      <Step flow={flow} />
    </section>
  );
}

/** Open while mounted. It asks before it discards the user's choices, and stays open while it writes. */
export function ImportDialog({ resource, onClose }) {
  const locale = useLocale();
  const { t } = locale;
  const flow = useImportFlow(resource);
  const requestConfirmation = useConfirmation();
  const [isConfirming, setIsConfirming] = useState(false);
  const isUnfinished = flow.step === 'columns' || flow.step === 'review';
  const isImporting = flow.progress?.task === 'importing';

  useFocusRestore();
  useHistoryGuard(isUnfinished);
  useWindowEvent('beforeunload', (event) => isUnfinished && event.preventDefault());

  async function closeAfterConfirmation() {
    if (!isUnfinished) return onClose();
    setIsConfirming(true);
    const isConfirmed = await requestConfirmation({
      title: t('import.discardTitle'),
      message: t('import.discardMessage'),
      confirmLabel: t('import.discard'),
      cancelLabel: t('import.keepGoing'),
    });
    setIsConfirming(false);
    if (isConfirmed) onClose();
  }

  return (
    <Modal
      opened
      title={t(`import.${resource}.title`)}
      size={DIALOG_WIDTH_PX}
      classNames={{ content: classes.dialog, body: classes.dialogBody }}
      onClose={closeAfterConfirmation}
      closeOnClickOutside={false}
      closeOnEscape={!isConfirming && !isImporting}
      closeButtonProps={{ 'aria-label': t('actions.close'), disabled: isImporting }}
    >
      <StepIndicator step={flow.step} />
      <StepContent flow={flow} />
      {flow.error && <Notice tone="danger" message={describeFileError(locale, flow.error)} />}
      <ImportFooter flow={flow} onClose={onClose} />
    </Modal>
  );
}
