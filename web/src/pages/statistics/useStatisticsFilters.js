import { supportedDateSchema } from '@redlane/common/format/numericDates';
import {
  getPeriodErrorCode,
  PRESET_NAMES,
  resolveCustomPeriod,
  resolvePreset,
} from '@redlane/common/format/periods';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { canChooseClient } from '@redlane/common/queries/reservationFilters';
import { z } from 'zod';
import { useAccount } from '../../hooks/useAccount';
import { useUrlFilters } from '../../hooks/useUrlFilters';

const DEFAULT_PRESET_NAME = 'last30Days';

const customPeriodSchema = z
  .object({ fromDate: supportedDateSchema, toDate: supportedDateSchema })
  .refine((period) => !getPeriodErrorCode(period))
  .catch(null);
const presetNameSchema = z.enum(PRESET_NAMES).catch(DEFAULT_PRESET_NAME);
const clientIdSchema = z.guid().catch(null);

/** The page's URL state, in which an invalid value counts as none. `presetName` is null for a custom period. */
export function useStatisticsFilters() {
  const { getDate } = useLocale();
  const account = useAccount();
  const { filters, setFilters } = useUrlFilters({
    period: DEFAULT_PRESET_NAME,
    fromDate: null,
    toDate: null,
    clientId: null,
    table: null,
  });
  const customPeriod = customPeriodSchema.parse(filters);
  const presetName = customPeriod ? null : presetNameSchema.parse(filters.period);

  return {
    ...(customPeriod ? resolveCustomPeriod(customPeriod, getDate()) : resolvePreset(presetName, getDate())),
    presetName,
    clientId: canChooseClient(account) ? clientIdSchema.parse(filters.clientId) : null,
    tableName: filters.table,
    selectPreset: (period) => setFilters({ period, fromDate: null, toDate: null }),
    selectCustomPeriod: (period) => setFilters({ period: DEFAULT_PRESET_NAME, ...period }),
    selectClient: (clientId) => setFilters({ clientId }),
    selectTable: (table) => setFilters({ table }),
  };
}
