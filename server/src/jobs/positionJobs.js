export const positionJobs = [];
