import { useMutation } from '@tanstack/react-query';
import { useApiClient } from '../api/ApiClientContext';
import { importFile, inspectImportFile } from '../api/imports';

export function useInspectImportFile(resource) {
  const client = useApiClient();
  return useMutation({ mutationFn: (upload) => inspectImportFile(client, resource, upload) });
}

export function useImportFile(resource) {
  const client = useApiClient();
  return useMutation({ mutationFn: (upload) => importFile(client, resource, upload) });
}
