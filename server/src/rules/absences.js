export const ABSENCE_WRITE_PRIVILEGES = ['reservations.assign', 'users.manage'];
