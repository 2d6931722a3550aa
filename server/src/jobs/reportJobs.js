export const reportJobs = [];
