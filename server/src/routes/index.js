import { absenceRoutes } from './absenceRoutes.js';
import { addressRoutes } from './addressRoutes.js';
import { apiKeyRoutes } from './apiKeyRoutes.js';
import { assignmentRoutes } from './assignmentRoutes.js';
import { authRoutes } from './authRoutes.js';
import { basemapRoutes } from './basemapRoutes.js';
import { clientRoutes } from './clientRoutes.js';
import { dashboardRoutes } from './dashboardRoutes.js';
import { dayPlanRoutes } from './dayPlanRoutes.js';
import { eventRoutes } from './eventRoutes.js';
import { exportRoutes } from './exportRoutes.js';
import { healthRoutes } from './healthRoutes.js';
import { importRoutes } from './importRoutes.js';
import { notificationRoutes } from './notificationRoutes.js';
import { organizationRoutes } from './organizationRoutes.js';
import { photoRoutes } from './photoRoutes.js';
import { positionRoutes } from './positionRoutes.js';
import { profileRoutes } from './profileRoutes.js';
import { reportRoutes } from './reportRoutes.js';
import { reservationRoutes } from './reservationRoutes.js';
import { savedAddressRoutes } from './savedAddressRoutes.js';
import { seriesRoutes } from './seriesRoutes.js';
import { scheduleRoutes } from './scheduleRoutes.js';
import { statementRoutes } from './statementRoutes.js';
import { statisticsRoutes } from './statisticsRoutes.js';
import { streamRoutes } from './streamRoutes.js';
import { trackingRoutes } from './trackingRoutes.js';
import { tripRoutes } from './tripRoutes.js';
import { userRoutes } from './userRoutes.js';
import { vehicleRoutes } from './vehicleRoutes.js';
import { webhookRoutes } from './webhookRoutes.js';

// Express tries them in this order: pings are the most frequent, and /vehicles/positions must precede /vehicles/:id.
export const routes = [
  ...positionRoutes,
  ...healthRoutes,
  ...authRoutes,
  ...organizationRoutes,
  ...userRoutes,
  ...profileRoutes,
  ...clientRoutes,
  ...apiKeyRoutes,
  ...webhookRoutes,
  ...eventRoutes,
  ...notificationRoutes,
  ...dashboardRoutes,
  ...statisticsRoutes,
  ...vehicleRoutes,
  ...importRoutes,
  ...absenceRoutes,
  ...reservationRoutes,
  ...seriesRoutes,
  ...assignmentRoutes,
  ...dayPlanRoutes,
  ...scheduleRoutes,
  ...tripRoutes,
  ...trackingRoutes,
  ...reportRoutes,
  ...photoRoutes,
  ...exportRoutes,
  ...statementRoutes,
  ...addressRoutes,
  ...savedAddressRoutes,
  ...basemapRoutes,
  ...streamRoutes,
];
