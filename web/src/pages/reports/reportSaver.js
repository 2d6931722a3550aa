import { listDifferingFields } from '@redlane/common/format/reportDifferences';

/**
 * Saves one report form, however many attempts it takes.
 *
 * An attempt without an answer may have been stored. A conflict with such an attempt is the user's own earlier
 * input, so the current values replace it without a question.
 *
 * @param {number} initialVersion 0 for a new report.
 */
export function createReportSaver(initialVersion) {
  let baseVersion = initialVersion;
  let unansweredAttempts = [];

  function setBaseVersion(version) {
    baseVersion = version;
    unansweredAttempts = [];
  }

  function isUnansweredAttempt(report) {
    return unansweredAttempts.some((values) => listDifferingFields(values, report).length === 0);
  }

  /** @param {(body: object) => Promise<object>} putReport */
  async function saveReport(putReport, values) {
    try {
      const report = await putReport({ ...values, version: baseVersion });
      setBaseVersion(report.version);
      return report;
    } catch (error) {
      if (error.isRetryable) unansweredAttempts.push(values);
      const currentReport = error.details?.currentReport;
      if (!currentReport || !isUnansweredAttempt(currentReport)) throw error;
      setBaseVersion(currentReport.version);
      return saveReport(putReport, values);
    }
  }

  return { saveReport, setBaseVersion };
}
