export const addressJobs = [];
