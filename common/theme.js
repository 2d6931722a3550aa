const MARKER_COLORS = { available: '#059669', in_use: '#2563EB', maintenance: '#D97706', retired: '#9CA3AF' };

const SHARED_COLORS = {
  primary: '#DC2626',
  primaryPressed: '#B91C1C',
  primaryDeep: '#991B1B',
  success: '#047857',
  successPressed: '#065F46',
  onSolid: '#FFFFFF',
  onSolidSecondary: '#E5E7EB',
  night: '#111827',
  pickup: '#059669',
  destination: '#DC2626',
  track: '#2563EB',
  offlineIcon: '#FCD34D',
  transparent: 'transparent',
};

export const lightTheme = {
  isDark: false,
  colors: {
    ...SHARED_COLORS,
    header: '#DC2626',
    primaryText: '#B91C1C',
    primaryTint: '#FEF2F2',
    page: '#F3F4F6',
    card: '#FFFFFF',
    fill: '#F3F4F6',
    fillPressed: '#E5E7EB',
    raised: '#FFFFFF',
    border: '#E5E7EB',
    inputBorder: '#D1D5DB',
    text: '#111827',
    textSecondary: '#4B5563',
    textTertiary: '#6B7280',
    slate: '#1F2937',
    slateRaised: '#374151',
    scrim: 'rgba(17, 24, 39, 0.55)',
  },
  tones: {
    warning: { fill: '#FEF3C7', text: '#92400E' },
    accent: { fill: '#EDE9FE', text: '#5B21B6' },
    info: { fill: '#DBEAFE', text: '#1E40AF' },
    success: { fill: '#D1FAE5', text: '#065F46' },
    neutral: { fill: '#F3F4F6', text: '#4B5563' },
    danger: { fill: '#FEE2E2', text: '#991B1B' },
  },
  markerColors: MARKER_COLORS,
  mapColors: { land: '#ECEEF1', water: '#C9DEF0', park: '#D5E8D8', road: '#FFFFFF' },
  shadow: '0 2px 8px rgba(17, 24, 39, 0.16)',
};

export const darkTheme = {
  isDark: true,
  colors: {
    ...SHARED_COLORS,
    header: '#1F2937',
    primaryText: '#F87171',
    primaryTint: '#32222E',
    page: '#111827',
    card: '#1F2937',
    fill: '#2B3645',
    fillPressed: '#374151',
    raised: '#4B5563',
    border: '#374151',
    inputBorder: '#4B5563',
    text: '#F9FAFB',
    textSecondary: '#D1D5DB',
    textTertiary: '#9CA3AF',
    slate: '#374151',
    slateRaised: '#4B5563',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
  tones: {
    warning: { fill: '#4A3410', text: '#FDE68A' },
    accent: { fill: '#3B2A6B', text: '#DDD6FE' },
    info: { fill: '#1E3A6E', text: '#BFDBFE' },
    success: { fill: '#0B4536', text: '#A7F3D0' },
    neutral: { fill: '#374151', text: '#D1D5DB' },
    danger: { fill: '#5C2226', text: '#FECACA' },
  },
  markerColors: MARKER_COLORS,
  mapColors: { land: '#1F2937', water: '#111827', park: '#1F2937', road: '#374151' },
  shadow: '0 2px 8px rgba(0, 0, 0, 0.5)',
};

/** The tone of every reservation, vehicle, user and sync status. */
export const STATUS_TONES = {
  requested: 'warning',
  assigned: 'accent',
  in_progress: 'info',
  completed: 'success',
  cancelled: 'neutral',
  available: 'success',
  in_use: 'info',
  maintenance: 'warning',
  retired: 'neutral',
  invited: 'warning',
  not_invited: 'neutral',
  active: 'success',
  deactivated: 'neutral',
  local: 'neutral',
  pending: 'warning',
  synced: 'success',
  conflict: 'danger',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { plate: 4, small: 8, input: 10, card: 12, sheet: 20, pill: 999 };

/** Minimum heights on the phone: large text may exceed them. */
export const heights = { control: 48, row: 56, tile: 76, chip: 36, badge: 22 };

export const typography = {
  display: { fontSize: 28, lineHeight: 32, weight: 'bold' },
  title: { fontSize: 20, lineHeight: 26, weight: 'bold' },
  heading: { fontSize: 16, lineHeight: 22, weight: 'semibold' },
  control: { fontSize: 15, lineHeight: 20, weight: 'regular' },
  body: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  small: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular' },
};
