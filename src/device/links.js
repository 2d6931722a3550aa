import { Linking, Platform, Share } from 'react-native';

function buildDirectionsUrl({ lat, lng }) {
  return Platform.OS === 'ios' ? `maps://?daddr=${lat},${lng}&dirflg=d` : `geo:0,0?q=${lat},${lng}`;
}

/** Each rejects when the phone has no app for it. */
export const links = {
  callPhone: (phoneNumber) => Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`),
  openDirections: (point) => Linking.openURL(buildDirectionsUrl(point)),
  openSystemSettings: () => Linking.openSettings(),
  shareText: (message) => Share.share({ message }),
};
