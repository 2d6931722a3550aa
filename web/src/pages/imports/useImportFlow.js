import { LIMITS } from '@redlane/common/api/generated/constants';
import { useImportFile, useInspectImportFile } from '@redlane/common/queries/imports';
import { useState } from 'react';

export const STEPS = ['file', 'columns', 'review', 'done'];

function buildInitialSettings({ fields }) {
  const columns = Object.fromEntries(fields.map(({ name, column }) => [name, column ?? '']));
  return { columns, defaults: {}, dateOrder: undefined, sendInvites: undefined };
}

function prefixKeys(prefix, values) {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [`${prefix}.${name}`, value]));
}

function buildImportQuery({ sheet }, { columns, defaults, ...options }) {
  return { sheet, ...options, ...prefixKeys('column', columns), ...prefixKeys('default', defaults) };
}

/** Runs one request at a time. `progress` is `{ task, uploadedFraction }` meanwhile, and `error` its failure. */
function useUploadTask() {
  const [progress, setProgress] = useState(null);
  const [error, setError] = useState(null);

  async function runTask(task, performTask) {
    if (progress) return;
    setError(null);
    setProgress({ task, uploadedFraction: 0 });
    await performTask((event) => setProgress({ task, uploadedFraction: event.progress ?? 1 })).catch(
      setError,
    );
    setProgress(null);
  }

  return { progress, error, setError, runTask };
}

/** The state of an import, and the actions that move it through STEPS. */
export function useImportFlow(resource) {
  const inspectMutation = useInspectImportFile(resource);
  const importMutation = useImportFile(resource);
  const { progress, error, setError, runTask } = useUploadTask();
  const [state, setState] = useState({ step: 'file' });
  const { file, inspection, settings } = state;
  const updateState = (changes) => setState((currentState) => ({ ...currentState, ...changes }));

  function inspectFile(readFile, sheet) {
    return runTask('reading', async (onUploadProgress) => {
      const newFile = await readFile();
      const result = await inspectMutation.mutateAsync({
        content: newFile.content,
        query: { sheet },
        onUploadProgress,
      });
      setState({
        step: 'columns',
        file: newFile,
        inspection: result,
        settings: buildInitialSettings(result),
      });
    });
  }

  function selectFile(browserFile) {
    if (browserFile.size > LIMITS.maxImportBytes) return setError({ code: 'payload_too_large' });
    // The bytes are kept, so that what is imported is what was reviewed even if the file changes on disk.
    return inspectFile(async () => ({ name: browserFile.name, content: await browserFile.arrayBuffer() }));
  }

  function sendFile(query, onUploadProgress) {
    const fullQuery = { ...buildImportQuery(inspection, settings), ...query };
    return importMutation.mutateAsync({ content: file.content, query: fullQuery, onUploadProgress });
  }

  function reviewRows(dateOrder = settings.dateOrder) {
    return runTask('checking', async (onUploadProgress) => {
      const result = await sendFile({ dryRun: true, dateOrder, sendInvites: undefined }, onUploadProgress);
      updateState({ step: 'review', result, settings: { ...settings, dateOrder } });
    });
  }

  function importRows() {
    return runTask('importing', async (onUploadProgress) => {
      updateState({ step: 'done', result: await sendFile({}, onUploadProgress) });
    });
  }

  function goBack() {
    setError(null);
    updateState({ step: STEPS[STEPS.indexOf(state.step) - 1] });
  }

  return {
    ...state,
    resource,
    progress,
    error,
    selectFile,
    selectSheet: (sheet) => inspectFile(() => file, sheet),
    changeSettings: (changes) => updateState({ settings: { ...settings, ...changes } }),
    reviewRows,
    importRows,
    goBack,
  };
}
