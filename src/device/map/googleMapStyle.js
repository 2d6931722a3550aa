function buildColorRule(featureType, elementType, color) {
  return { featureType, elementType, stylers: [{ color }] };
}

function buildHiddenRule(featureType, elementType) {
  return { featureType, elementType, stylers: [{ visibility: 'off' }] };
}

/** Gives Google's map the theme's colours, and hides the icons that would compete with the markers. */
export function buildGoogleMapStyle({ colors, mapColors }) {
  return [
    buildColorRule('all', 'geometry', mapColors.land),
    buildColorRule('poi.park', 'geometry', mapColors.park),
    buildColorRule('water', 'geometry', mapColors.water),
    buildColorRule('road', 'geometry', mapColors.road),
    buildColorRule('all', 'labels.text.fill', colors.textTertiary),
    buildColorRule('all', 'labels.text.stroke', mapColors.land),
    buildHiddenRule('all', 'labels.icon'),
    buildHiddenRule('poi.business', 'labels'),
  ];
}
